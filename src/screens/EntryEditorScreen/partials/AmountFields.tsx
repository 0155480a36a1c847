import type {Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {AnnouncedText} from '@components/atoms/AnnouncedText';
import {Card} from '@components/atoms/Card';
import {GAP} from '@constants/metrics';
import {parseAmount} from '@ledger/amounts';
import type {EntryForm, EntryFormErrors} from '@ledger/entryForm';
import {incrementAmountInput} from '../mappers';
import {AMOUNT_FIELDS, type AmountField} from '../useEntryForm';
import {AmountInput} from './AmountInput';
import {LiveProfit} from './LiveProfit';
import {QuickAmounts} from './QuickAmounts';

interface AmountFieldsProps {
  form: EntryForm;
  errors: EntryFormErrors;
  limitWarning: string | undefined;
  inputRefs: Record<AmountField, Ref<TextInput>>;
  activeField: AmountField;
  onFocus: (field: AmountField) => void;
  onChange: (changes: Partial<EntryForm>) => void;
}

export function AmountFields(props: AmountFieldsProps) {
  const {form, errors, limitWarning, inputRefs, activeField, onFocus, onChange} = props;
  const {t} = useTranslation();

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
            onChange={text => onChange({[field]: text})}
            onFocus={() => onFocus(field)}
          />
        ))}
      </View>
      <QuickAmounts
        fieldLabel={t(`ledger.${activeField}`)}
        onAdd={increment =>
          onChange({[activeField]: incrementAmountInput(form[activeField], increment)})
        }
      />
      <LiveProfit
        bought={parseAmount(form.bought).amount}
        payout={parseAmount(form.payout).amount}
      />
      {limitWarning !== undefined && (
        <AnnouncedText color="lossOnBrand">{limitWarning}</AnnouncedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: GAP},
  inputs: {flexDirection: 'row', gap: 16},
});
