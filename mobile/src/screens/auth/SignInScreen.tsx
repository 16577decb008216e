import { Image } from 'expo-image'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import welcome from '../../../assets/welcome.webp'
import { messageOf } from '../../api/failure'
import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { Column, Row } from '../../components/Layout'
import { Text } from '../../components/Text'
import { Wordmark } from '../../components/Wordmark'
import { useSignIn } from '../../hooks/signIn'
import { useLanguage, useWords } from '../../i18n'
import { chooseLanguage, LANGUAGE_NAMES } from '../../store/preferences'
import { makeStyles, radius, space } from '../../theme'
import { FirstProfile } from './FirstProfile'

export function SignInScreen(): ReactNode {
  const styles = useStyles()
  const { signIn: words } = useWords('account')
  const { retry } = useWords('common')
  const insets = useSafeAreaInsets()
  const otherLanguage = useLanguage() === 'th' ? 'en' : 'th'
  const { attempt, needsProfile, startOver } = useSignIn()
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Row style={styles.brand}>
          <Wordmark />
          <Button
            small
            variant="lime"
            icon="language-outline"
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => chooseLanguage(otherLanguage)}
          />
        </Row>
        <Image source={welcome} accessibilityLabel="" style={styles.picture} />
        <View style={[styles.panel, { paddingBottom: space.xl + insets.bottom }]}>
          <Column gap="xs">
            <Text variant="title" role="heading">
              {needsProfile ? words.welcome : words.headline}
            </Text>
            <Text color="second">{needsProfile ? words.whyDetails : words.pitch}</Text>
          </Column>
          {attempt.error && (
            <Banner tone="red" title={words.failed} message={messageOf(attempt.error)} />
          )}
          {needsProfile ? (
            <FirstProfile
              busy={attempt.isPending}
              onSubmit={attempt.mutate}
              onStartOver={startOver}
            />
          ) : (
            <Button
              icon="logo-google"
              label={attempt.error ? retry : words.withGoogle}
              busy={attempt.isPending}
              onPress={() => attempt.mutate(undefined)}
            />
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.hero },
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 720 },
  brand: { paddingHorizontal: space.xl, paddingVertical: space.lg },
  picture: {
    flexGrow: 1,
    minHeight: 140,
    borderTopLeftRadius: radius.page,
    borderTopRightRadius: radius.page,
  },
  panel: {
    marginTop: -radius.page,
    padding: space.xl,
    gap: space.lg,
    borderTopLeftRadius: radius.page,
    borderTopRightRadius: radius.page,
    backgroundColor: colors.page,
  },
}))
