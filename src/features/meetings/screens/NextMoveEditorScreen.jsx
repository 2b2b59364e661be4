import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import ErrorBanner from '../../../components/ErrorBanner';
import DateField from '../../../components/form/DateField';
import MemberField from '../../../components/form/MemberField';
import TextField from '../../../components/form/TextField';
import SheetScreen from '../../../components/SheetScreen';
import {
  buildCreateNextMoveChanges,
  buildDeleteNextMoveChanges,
  buildEditNextMoveChanges,
} from '../../../domain/meetings/nextMoves';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { usePlan } from '../../../hooks/usePlan';
import { useToast } from '../../../hooks/useToast';
import { selectPartner } from '../../../store/selectors/members';
import { selectNextMove } from '../../../store/selectors/nextMoves';
import { useNextMoveForm } from '../hooks/useNextMoveForm';

/** Edits the next move `nextMoveId`, or adds one that starts with `text` and follows up `topicId`. */
export default function NextMoveEditorScreen({ navigation, route }) {
  const { nextMoveId, text, topicId } = route.params ?? {};
  const { t } = useTranslation();
  const { showToast } = useToast();
  const changeOptions = useChangeOptions();
  const saveChanges = usePlan((state) => state.saveChanges);
  const partner = usePlan(selectPartner);
  const currentNextMove = usePlan((state) => selectNextMove(state, nextMoveId));
  // Fixed when the sheet opens, so that saving writes only the fields that this user changed.
  const [nextMove] = useState(currentNextMove);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useNextMoveForm(nextMove, text);
  const { promptProps, skipPrompt } = useDiscardPrompt(form.formState.isDirty);

  const commit = useAsyncAction(async (changes, message) => {
    await saveChanges(changes);
    skipPrompt();
    navigation.goBack();
    showToast(message);
  });
  const wasDeletedRemotely = nextMove !== null && currentNextMove === null && !commit.isRunning;

  function saveNextMove(values) {
    if (currentNextMove)
      return commit.run(buildEditNextMoveChanges(nextMove, values), t('meetings.editor.saved'));
    return commit.run(
      buildCreateNextMoveChanges({ ...values, topicId }, changeOptions),
      t('meetings.editor.added'),
    );
  }

  function deleteNextMove() {
    setIsConfirmingDelete(false);
    commit.run(buildDeleteNextMoveChanges(nextMoveId), t('meetings.editor.deleted'));
  }

  const footer = (
    <>
      <Button
        label={t('meetings.editor.save')}
        isLoading={commit.isRunning}
        onPress={form.handleSubmit(saveNextMove)}
      />
      {currentNextMove && (
        <Button
          variant="destructive"
          label={t('meetings.editor.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </>
  );

  return (
    <SheetScreen
      title={nextMove ? t('meetings.actions.editNextMove') : t('meetings.editor.newTitle')}
      footer={footer}
    >
      {wasDeletedRemotely && <Banner isAnnounced message={t('meetings.editor.deletedRemotely')} />}
      <TextField
        control={form.control}
        name="text"
        label={t('meetings.editor.text')}
        placeholder={t('meetings.editor.textPlaceholder')}
        autoFocus={!nextMove && !text}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {partner && <MemberField control={form.control} name="assigneeId" label={t('meetings.editor.owner')} />}
      <DateField control={form.control} name="dueDate" label={t('meetings.editor.dueDate')} />
      <ErrorBanner error={commit.error} />
      <ConfirmSheet {...promptProps} />
      <ConfirmSheet
        isVisible={isConfirmingDelete}
        title={t('meetings.editor.deleteTitle')}
        message={t('meetings.editor.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        isDestructive
        onConfirm={deleteNextMove}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </SheetScreen>
  );
}
