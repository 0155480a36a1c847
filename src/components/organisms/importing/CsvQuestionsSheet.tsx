import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDismissOverlay} from '@context/OverlayContext';
import {listQuestions, type CsvAnswers, type CsvInput} from '@ledger/csv/questions';
import {AppText} from '../../atoms/AppText';
import {Sheet} from '../overlays/Sheet';
import {CsvQuestionField} from './CsvQuestionField';

interface CsvQuestionsSheetProps {
  initialInputs: readonly CsvInput[];
  onContinue: (inputs: readonly CsvInput[]) => void;
}

/** The first step of the preview, for files that leave something undecided. */
export function CsvQuestionsSheet({initialInputs, onContinue}: CsvQuestionsSheetProps) {
  const {t} = useTranslation();
  const dismiss = useDismissOverlay();
  const [inputs, setInputs] = useState(initialInputs);
  const files = inputs.map(input => ({input, questions: listQuestions(input)}));
  const isComplete = files.every(file => file.questions.every(question => question.isAnswered));

  function updateAnswers(changedInput: CsvInput, changes: Partial<CsvAnswers>) {
    setInputs(
      inputs.map(input =>
        input === changedInput ? {...input, answers: {...input.answers, ...changes}} : input,
      ),
    );
  }

  return (
    <Sheet
      title={t('csv.previewTitle')}
      buttons={[
        {label: t('common.cancel'), variant: 'secondary', onPress: dismiss},
        {label: t('csv.continue'), disabled: !isComplete, onPress: () => onContinue(inputs)},
      ]}>
      {files.map(({input, questions}, fileIndex) => (
        <Fragment key={fileIndex}>
          {questions.length > 0 && <AppText color="textMuted">{input.table.fileName}</AppText>}
          {questions.map((question, questionIndex) => (
            <CsvQuestionField
              key={questionIndex}
              input={input}
              question={question}
              onAnswer={changes => updateAnswers(input, changes)}
            />
          ))}
        </Fragment>
      ))}
    </Sheet>
  );
}
