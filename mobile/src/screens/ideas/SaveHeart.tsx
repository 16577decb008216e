import type { IdeaSummary } from '@saoek/domain'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '../../components/Icon'
import { RoundButton } from '../../components/RoundButton'
import { Tap } from '../../components/Tap'
import { markSaved, useIsSaved } from '../../hooks/savedIdeas'
import { useWords } from '../../i18n'
import { tick } from '../../lib/feedback'
import { makeStyles, radius } from '../../theme'

export function SaveHeart({ idea, onCard }: { idea: IdeaSummary; onCard?: boolean }): ReactNode {
  const styles = useStyles()
  const words = useWords('ideas')
  const saved = useIsSaved(idea.id)
  const icon = saved ? 'heart' : 'heart-outline'
  const color = saved ? 'red' : 'text'
  const control = {
    role: 'checkbox',
    label: words.saveNamed(idea.title),
    'aria-checked': saved,
    onPress(): void {
      tick()
      markSaved(idea.id, !saved)
    },
  } as const
  if (!onCard) return <RoundButton {...control} icon={icon} color={color} />
  return (
    <Tap {...control} style={styles.corner}>
      <View style={styles.disc}>
        <Icon name={icon} size={18} color={color} />
      </View>
    </Tap>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
    backgroundColor: colors.card,
  },
}))
