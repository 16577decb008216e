import type { IdeaSummary } from '@saoek/domain'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Photo } from '../../components/Photo'
import { radius } from '../../theme'

export function IdeaThumb({ idea }: { idea: Pick<IdeaSummary, 'pictures'> }): ReactNode {
  return <Photo picture={idea.pictures[0]} width={72} style={styles.thumb} />
}

const styles = StyleSheet.create({ thumb: { width: 72, height: 54, borderRadius: radius.tile } })
