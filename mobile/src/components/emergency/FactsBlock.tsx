import type { Block, FactLine } from '@tendfold/core/emergency'
import type { Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { radius, space, themedStyles } from '../../constants/theme'
import { t } from '../../i18n'
import { FactWords } from '../items/FactWords'
import { useOpenItem } from '../items/useOpenItem'
import { Button, Icon, Text, Touchable } from '../ui'
import { ConflictFlag } from './ConflictFlag'
import { CompletenessNotices } from './CompletenessNotices'
import { useAddTopic } from './useAddTopic'

function Fact({ item, isAllergy, hasConflictCopy }: FactLine): ReactElement {
  const styles = useStyles()
  return (
    <Touchable onPress={useOpenItem(item)} style={styles.fact}>
      <View style={styles.line}>
        <FactWords fact={item} />
        {isAllergy && <Icon name="alert-triangle" size={26} tone="danger" />}
      </View>
      {hasConflictCopy && <ConflictFlag />}
    </Touchable>
  )
}

export function FactsBlock({ block, relative }: { block: Block<FactLine>; relative: Relative }): ReactElement {
  const styles = useStyles()
  const add = useAddTopic(relative.sections.medical)
  const hasFacts = block.lines.length > 0
  function panel(ofAllergies: boolean): ReactElement | false {
    const lines = block.lines.filter(({ isAllergy }) => isAllergy === ofAllergies)
    return (
      lines.length > 0 && (
        <View style={[styles.panel, ofAllergies && styles.allergies]}>
          {lines.map((line) => (
            <Fact key={line.item.id} {...line} />
          ))}
        </View>
      )
    )
  }
  return (
    <>
      {panel(true)}
      <CompletenessNotices name="facts" completeness={block} />
      {block.unrecorded.includes('allergy') && (
        <View style={[styles.panel, styles.unrecorded]}>
          <View>
            <Text role="heading" variant="title">
              {t(hasFacts ? 'emergency.noAllergyLabel' : 'emergency.topics.allergy.none')}
            </Text>
            <Text>
              {t(`emergency.${hasFacts ? 'noAllergyLabel' : 'noAllergy'}Message`, { name: relative.displayName })}
            </Text>
          </View>
          {add && (
            <Button
              look="outlined"
              icon="plus"
              label={t('emergency.topics.allergy.add')}
              onPress={() => add('allergy')}
            />
          )}
        </View>
      )}
      {panel(false)}
    </>
  )
}

const useStyles = themedStyles(({ tones }) => ({
  panel: { gap: space.md, padding: space.lg, borderRadius: radius.lg, backgroundColor: tones.danger.tint },
  allergies: { padding: space.lg - 2, borderWidth: 2, borderColor: tones.danger.ink },
  unrecorded: { backgroundColor: tones.attention.tint },
  fact: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}))
