import {
  DeliveryRuleForm,
  formatForField,
  formatPrice,
  groupDigits,
  type DeliveryRule,
} from '@saoek/domain'
import { useState, type ReactNode } from 'react'
import { Card } from '../../components/Card'
import { Fetched } from '../../components/Fetched'
import { FieldRow } from '../../components/FieldRow'
import { FormText } from '../../components/FormFields'
import { FormSheet } from '../../components/FormSheet'
import { Icon } from '../../components/Icon'
import { Column, Row } from '../../components/Layout'
import { Line } from '../../components/Line'
import { Page } from '../../components/Page'
import { Text } from '../../components/Text'
import { useDeliveryRules, useSaveDeliveryRule } from '../../hooks/addresses'
import { useCheckedForm } from '../../hooks/forms'
import { useWords } from '../../i18n'

function RuleSheet({ rule, onClose }: { rule: DeliveryRule; onClose: () => void }): ReactNode {
  const { fees: words } = useWords('orders')
  const form = useCheckedForm(DeliveryRuleForm, {
    ...rule,
    baseFeeTHB: formatForField(rule.baseFeeTHB),
    per100KgTHB: formatForField(rule.per100KgTHB),
    freeFromTHB: rule.freeFromTHB && formatForField(rule.freeFromTHB),
  })
  const { control } = form
  return (
    <FormSheet
      title={words.zones[rule.zone]}
      form={form}
      change={useSaveDeliveryRule(rule.zone)}
      onClose={onClose}
    >
      <FieldRow>
        <FormText
          control={control}
          name="baseFeeTHB"
          label={words.baseFeeTHB}
          suffix="฿"
          inputMode="decimal"
        />
        <FormText
          control={control}
          name="includedKg"
          label={words.includedKg}
          suffix={words.kg}
          inputMode="numeric"
        />
      </FieldRow>
      <FormText
        control={control}
        name="per100KgTHB"
        label={words.per100KgTHB}
        suffix="฿"
        inputMode="decimal"
      />
      <FormText
        control={control}
        name="freeFromTHB"
        label={words.freeFromTHB}
        suffix="฿"
        inputMode="decimal"
        optional
      />
      <FormText
        control={control}
        name="leadDays"
        label={words.leadDays}
        suffix={words.days}
        inputMode="numeric"
      />
    </FormSheet>
  )
}

export function DeliveryFeesScreen(): ReactNode {
  const { fees: words } = useWords('orders')
  const query = useDeliveryRules()
  const [editing, setEditing] = useState<DeliveryRule>()
  return (
    <Page
      title={words.title}
      caption={words.caption}
      captionIcon="cube-outline"
      onRefresh={query.refetch}
    >
      <Fetched query={query}>
        {(rules) =>
          rules.map((rule) => (
            <Card key={rule.zone} onPress={() => setEditing(rule)}>
              <Row>
                <Text variant="heading" grow>
                  {words.zones[rule.zone]}
                </Text>
                <Icon name="create-outline" color="green" />
              </Row>
              <Column gap="xs">
                <Line label={words.baseFeeTHB} value={formatPrice(rule.baseFeeTHB)} />
                <Line
                  label={words.includedKg}
                  value={`${groupDigits(rule.includedKg)} ${words.kg}`}
                />
                <Line label={words.per100KgTHB} value={formatPrice(rule.per100KgTHB)} />
                <Line
                  label={words.freeFromTHB}
                  value={rule.freeFromTHB ? formatPrice(rule.freeFromTHB) : words.never}
                />
                <Line label={words.leadDays} value={`${rule.leadDays} ${words.days}`} />
              </Column>
            </Card>
          ))
        }
      </Fetched>
      {editing && <RuleSheet rule={editing} onClose={() => setEditing(undefined)} />}
    </Page>
  )
}
