import type { ExpoConfig } from 'expo/config'
import { withMainActivity } from 'expo/config-plugins'
import { replaceInTemplate } from './replaceInTemplate'

const DECLARATION = /class MainActivity : ReactActivity\(\) \{/
const KEEPING_INTENT = `class MainActivity : ReactActivity() {
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }
`
const CREATION = /super\.onCreate\(null\)/
const DROPPING_OLD_LINK = `val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null
    super.onCreate(null)`

/**
 * Android revives an app that it had closed with the old intent, and hands over a tapped link just afterwards. React
 * Native is not running by then and drops it, so the activity keeps it for `Linking.getInitialURL`.
 * The old intent's own link was opened in an earlier run, so it is removed.
 */
export default function withLatestIntent(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (activity) => {
    activity.modResults.contents = replaceInTemplate(activity.modResults.contents, DECLARATION, KEEPING_INTENT)
    activity.modResults.contents = replaceInTemplate(activity.modResults.contents, CREATION, DROPPING_OLD_LINK)
    return activity
  })
}
