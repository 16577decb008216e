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
import { useAtDesk } from '../../components/useRoom'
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
  const atDesk = useAtDesk()
  const { attempt, needsProfile, startOver } = useSignIn()
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Row between wrap style={styles.brand}>
          <View style={styles.mark}>
            <Wordmark />
          </View>
          <Button
            small
            variant="onHero"
            icon="language-outline"
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => chooseLanguage(otherLanguage)}
          />
        </Row>
        <View style={[styles.body, atDesk && styles.deskBody]}>
          <Image
            source={welcome}
            accessibilityLabel=""
            style={atDesk ? styles.deskPicture : styles.picture}
          />
          <View
            style={[
              styles.panel,
              atDesk
                ? styles.deskPanel
                : [styles.phonePanel, { paddingBottom: space.xl + insets.bottom }],
            ]}
          >
            <Column gap="xs">
              <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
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
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.hero },
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 1180 },
  brand: { paddingHorizontal: space.xl, paddingVertical: space.lg },
  mark: { flexDirection: 'row', minWidth: 170 },
  body: { flexGrow: 1 },
  picture: {
    flexGrow: 1,
    minHeight: 140,
    borderTopLeftRadius: radius.page,
    borderTopRightRadius: radius.page,
  },
  panel: { padding: space.xl, gap: space.lg, backgroundColor: colors.page },
  phonePanel: {
    marginTop: -radius.page,
    borderTopLeftRadius: radius.page,
    borderTopRightRadius: radius.page,
  },
  deskBody: {
    flexDirection: 'row',
    margin: space.xl,
    marginTop: 0,
    borderRadius: radius.page,
    overflow: 'hidden',
  },
  deskPicture: { flex: 1 },
  deskPanel: { width: 380, justifyContent: 'center', padding: space.xxl },
}))
