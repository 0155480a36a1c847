import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ButtonProps} from '@components/atoms/Button';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {Pane, Panes} from '@components/templates/Panes';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {GUTTER} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';
import {useWindowLayout} from '@context/useWindowLayout';
import {AmountFields} from './partials/AmountFields';
import {DateField} from './partials/DateField';
import {EditorHeader} from './partials/EditorHeader';
import {MemoField} from './partials/MemoField';
import {MemoKeyBar} from './partials/MemoKeyBar';
import {RaceDetailsField} from './partials/RaceDetailsField';
import {RaceTypeTiles} from './partials/RaceTypeTiles';
import {VenueField} from './partials/VenueField';
import {useBlurOnKeyboardHide} from './useBlurOnKeyboardHide';
import {useEntryEditorScreen} from './useEntryEditorScreen';
import {useMemoInsertion} from './useMemoInsertion';

// The space between the cursor and the keyboard: the bar above the keyboard and the venue chips.
const CURSOR_CLEARANCE = {portrait: 150, landscapeMemo: 58, landscape: 12};

export function EntryEditorScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isLandscape} = useWindowLayout();
  const editor = useEntryEditorScreen();
  const {form, errors, inputRefs, updateForm} = editor;
  const [isMemoFocused, setIsMemoFocused] = useState(false);
  const updateMemo = (memo: string) => updateForm({memo});
  const {trackSelection, insertText} = useMemoInsertion(inputRefs.memo, form.memo, updateMemo);

  useBlurOnKeyboardHide(inputRefs.memo);

  const saveButton: ButtonProps = {label: t('common.save'), onPress: editor.saveAndClose};
  const saveAndNextButton: ButtonProps = {
    label: t('editor.saveAndNext'),
    variant: 'secondary',
    onPress: editor.saveAndContinue,
  };
  const saveButtons = editor.isNewEntry ? [saveAndNextButton, saveButton] : [saveButton];
  // The memo bar takes the footer's space, and landscape has no height for it.
  const hasFooter = !isLandscape && !isMemoFocused;
  const headerButtons = isLandscape ? saveButtons : [saveButton];

  return (
    <ScreenLayout>
      <EditorHeader
        isNewEntry={editor.isNewEntry}
        buttons={hasFooter ? [] : headerButtons}
        onDelete={editor.deleteAndClose}
      />
      <KeyboardAwareScrollView
        bottomOffset={
          isLandscape
            ? CURSOR_CLEARANCE[isMemoFocused ? 'landscapeMemo' : 'landscape']
            : CURSOR_CLEARANCE.portrait
        }
        keyboardShouldPersistTaps="handled">
        <Panes>
          <Pane>
            <AmountFields
              form={form}
              errors={errors}
              limitWarning={editor.limitWarning}
              inputRefs={inputRefs}
              activeField={editor.activeAmountField}
              onFocus={editor.setActiveAmountField}
              onChange={updateForm}
            />
            <RaceTypeTiles selectedRaceType={form.raceType} onSelect={editor.selectRaceType} />
          </Pane>
          <Pane>
            <VenueField
              inputRef={inputRefs.venueName}
              ledger={editor.ledger}
              raceType={form.raceType}
              venueName={form.venueName}
              error={errors.venueName}
              onChange={updateForm}
            />
            <RowGroup>
              <DateField date={form.date} today={editor.today} onChange={updateForm} />
              <RaceDetailsField
                raceType={form.raceType}
                raceNumber={form.raceNumber}
                betType={form.betType}
                onChange={updateForm}
              />
            </RowGroup>
            <MemoField
              inputRef={inputRefs.memo}
              memo={form.memo}
              isTooLong={errors.memo !== undefined}
              isFocused={isMemoFocused}
              onChange={updateMemo}
              onFocusChange={setIsMemoFocused}
              onSelectionChange={trackSelection}
            />
          </Pane>
        </Panes>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: insets.bottom}}>
        {isMemoFocused && <MemoKeyBar onInsert={insertText} />}
        {hasFooter && (
          <View style={styles.footer}>
            <ButtonRow buttons={saveButtons} />
          </View>
        )}
      </KeyboardStickyView>
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {paddingHorizontal: GUTTER, paddingVertical: 8, backgroundColor: colors.background},
}));
