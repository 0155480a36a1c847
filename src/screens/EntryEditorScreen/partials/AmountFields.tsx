import {useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {Card} from '@components/atoms/Card';
import {GAP} from '@constants/metrics';
import {parseAmount} from '@ledger/amounts';
import type {EntryForm, EntryFormErrors} from '@ledger/entryForm';
import {regroupAmountInput} from '../mappers';
import {AmountInput} from './AmountInput';
import {LiveProfit} from './LiveProfit';

const AMOUNT_FIELDS = ['bought', 'payout'] as const;
type AmountField = (typeof AMOUNT_FIELDS)[number];

interface AmountFieldsProps {
  form: EntryForm;
  errors: EntryFormErrors;
  inputRefs: Record<AmountField, Ref<TextInput>>;
  onChange: (changes: Partial<EntryForm>) => void;
}

export function AmountFields({form, errors, inputRefs, onChange}: AmountFieldsProps) {
  const {t} = useTranslation();
  const [activeField, setActiveField] = useState<AmountField>('bought');

  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.inputs}>
        {AMOUNT_FIELDS.map(field => (
          <AmountInput
            key={field}
            inputRef={inputRefs[field]}
            label={t(`ledger.${field}`)}
            text={form[field]}
            error={errors[field]}
            isActive={field === activeField}
            onChange={text => onChange({[field]: regroupAmountInput(form[field], text)})}
            onFocus={() => setActiveField(field)}
          />
        ))}
      </View>
      <LiveProfit
        bought={parseAmount(form.bought).amount}
        payout={parseAmount(form.payout).amount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: GAP},
  inputs: {flexDirection: 'row', gap: 16},
});
