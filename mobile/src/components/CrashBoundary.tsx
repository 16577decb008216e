import { Component, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { wordsNow } from '../i18n'
import { reportCrash } from '../lib/crashReports'
import { queryClient } from '../lib/queryClient'
import { Notice } from './Notice'

interface CrashBoundaryProps {
  children: (recovered: boolean) => ReactNode
}

interface CrashState {
  stage: 'running' | 'crashed' | 'recovered'
}

export class CrashBoundary extends Component<CrashBoundaryProps, CrashState> {
  state: CrashState = { stage: 'running' }

  static getDerivedStateFromError(): CrashState {
    return { stage: 'crashed' }
  }

  componentDidCatch(error: Error): void {
    reportCrash(error)
    // A stored answer may be the cause, and would crash every later start too.
    queryClient.clear()
  }

  render(): ReactNode {
    if (this.state.stage !== 'crashed') return this.props.children(this.state.stage === 'recovered')
    const words = wordsNow('common')
    const action = { label: words.goHome, onPress: () => this.setState({ stage: 'recovered' }) }
    return (
      <View style={styles.centred}>
        <Notice
          icon="construct-outline"
          tone="red"
          title={words.crashTitle}
          body={words.crashBody}
          action={action}
        />
      </View>
    )
  }
}

const styles = StyleSheet.create({ centred: { flex: 1, justifyContent: 'center' } })
