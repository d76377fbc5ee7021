import type { ComponentProps, ReactElement } from 'react'
import { useVaultState } from '../../hooks/useVault'
import { Avatar } from '../ui'
import { distinctTones } from '../ui/avatarLook'

interface RelativeAvatarProps extends Omit<ComponentProps<typeof Avatar>, 'tone'> {
  /** Undefined for a relative who is not saved yet. */
  profileId: string | undefined
}

/** An avatar in a color that the other relatives do not have. */
export function RelativeAvatar({ profileId, ...avatar }: RelativeAvatarProps): ReactElement {
  const relatives = useVaultState((state) => state.relatives)
  const tones = distinctTones(relatives.map(({ displayName }) => displayName))
  return <Avatar {...avatar} tone={tones[relatives.findIndex(({ id }) => id === profileId)]} />
}
