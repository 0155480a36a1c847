import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS} from '@constants/metrics';
import {RACE_TYPE_ICONS} from '@constants/raceTypeIcons';
import {useFormatter} from '@context/FormatterContext';
import {createThemedStyles} from '@context/ThemeContext';
import {DATE_ORDERS, parseCellDate} from '@ledger/csv/cellDates';
import {getCell} from '@ledger/csv/csvTable';
import {
  listFreeColumns,
  type CsvAnswers,
  type CsvInput,
  type CsvQuestion,
} from '@ledger/csv/questions';
import {MAX_VENUE_NAME_LENGTH} from '@ledger/limits';
import {RACE_TYPES, type RaceType} from '@ledger/types';
import {validateVenueName} from '@ledger/venues';
import {AnnouncedText} from '../../atoms/AnnouncedText';
import {AppText} from '../../atoms/AppText';
import {AppTextInput} from '../../atoms/AppTextInput';
import {Chip} from '../../atoms/Chip';
import {ChipSection} from '../../molecules/ChipSection';

interface CsvQuestionFieldProps {
  input: CsvInput;
  question: CsvQuestion;
  onAnswer: (changes: Partial<CsvAnswers>) => void;
}

export function CsvQuestionField({input, question, onAnswer}: CsvQuestionFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateLabel} = useFormatter();
  const {table, answers} = input;

  function renderRaceTypeChips(
    selectedValue: string | undefined,
    onSelect: (raceType: RaceType) => void,
  ) {
    return RACE_TYPES.map(raceType => (
      <Chip
        key={raceType}
        icon={RACE_TYPE_ICONS[raceType]}
        label={t(`ledger.raceTypes.${raceType}`)}
        isSelected={raceType === selectedValue}
        onPress={() => onSelect(raceType)}
      />
    ));
  }

  switch (question.kind) {
    case 'column':
      return (
        <ChipSection isQuestion title={t(`csv.questions.columns.${question.field}`)}>
          {listFreeColumns(input, question.field).map(index => {
            const isSelected = index === answers.columns[question.field];
            const label = [table.headers[index], getCell(table.dataRows[0] ?? [], index)]
              .filter(Boolean)
              .join(': ');
            return (
              <Chip
                key={index}
                label={label}
                isSelected={isSelected}
                onPress={() =>
                  onAnswer({
                    columns: {...answers.columns, [question.field]: isSelected ? undefined : index},
                  })
                }
              />
            );
          })}
        </ChipSection>
      );
    case 'dateOrder':
      return (
        <ChipSection
          isQuestion
          title={t('csv.questions.dateOrder', {example: question.exampleCell})}>
          {DATE_ORDERS.map(dateOrder => {
            const date = parseCellDate(question.exampleCell, dateOrder);
            return (
              <Chip
                key={dateOrder}
                label={date ? formatDateLabel(date, 'plain', true) : question.exampleCell}
                isSelected={dateOrder === answers.dateOrder}
                onPress={() => onAnswer({dateOrder})}
              />
            );
          })}
        </ChipSection>
      );
    case 'venue':
      return (
        <View style={styles.field}>
          <AppText variant="control">{t('csv.questions.venue')}</AppText>
          <AppTextInput
            label={t('csv.questions.venue')}
            value={answers.venueName}
            placeholder={t('venues.name')}
            onChangeText={venueName => onAnswer({venueName})}
            style={styles.input}
          />
          {validateVenueName(answers.venueName) === 'tooLong' && (
            <AnnouncedText>{t('common.tooLong', {maxLength: MAX_VENUE_NAME_LENGTH})}</AnnouncedText>
          )}
        </View>
      );
    case 'raceType':
      return (
        <ChipSection isQuestion title={t('csv.questions.raceType')}>
          {renderRaceTypeChips(answers.raceType, raceType => onAnswer({raceType}))}
          {question.offersByVenue && (
            <Chip
              label={t('csv.byVenue')}
              isSelected={answers.raceType === 'byVenue'}
              onPress={() => onAnswer({raceType: 'byVenue'})}
            />
          )}
        </ChipSection>
      );
    case 'venueRaceType':
      return (
        <ChipSection
          isQuestion
          title={t('csv.questions.venueRaceType', {
            venueName: question.venueName || answers.venueName,
          })}>
          {renderRaceTypeChips(answers.raceTypesByVenue.get(question.venueName), raceType =>
            onAnswer({
              raceTypesByVenue: new Map(answers.raceTypesByVenue).set(question.venueName, raceType),
            }),
          )}
        </ChipSection>
      );
  }
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 9},
  input: {paddingHorizontal: 14, borderRadius: RADIUS.button, backgroundColor: colors.track},
}));
