import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import DateField from '../../../components/form/DateField';
import MemberField from '../../../components/form/MemberField';
import TextField from '../../../components/form/TextField';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import DeleteButton from '../../../components/sheets/DeleteButton';
import SheetScreen from '../../../components/sheets/SheetScreen';
import {
  buildCreateNextMoveChanges,
  buildDeleteNextMoveChanges,
  buildEditNextMoveChanges,
} from '../../../domain/meetings/nextMoves';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { useEditorCommit } from '../../../hooks/useEditorCommit';
import { usePlan } from '../../../hooks/usePlan';
import { selectPartner } from '../../../store/selectors/members';
import { selectNextMove } from '../../../store/selectors/nextMoves';
import { useNextMoveForm } from '../hooks/useNextMoveForm';

/** Edits the next move `nextMoveId`, or adds one that starts with `text` and follows up `topicId`. */
export default function NextMoveEditorScreen({ route }) {
  const { nextMoveId, text, topicId } = route.params ?? {};
  const { t } = useTranslation();
  const changeOptions = useChangeOptions();
  const partner = usePlan(selectPartner);
  const currentNextMove = usePlan((state) => selectNextMove(state, nextMoveId));
  // Fixed when the sheet opens, so that saving writes only the fields that this user changed.
  const [nextMove] = useState(currentNextMove);
  const form = useNextMoveForm(nextMove, text);
  const { saveRecord, deleteRecord, promptProps } = useEditorCommit(form.formState.isDirty);
  const wasDeletedRemotely = nextMove !== null && currentNextMove === null && !deleteRecord.isRunning;

  function saveNextMove(values) {
    if (currentNextMove) {
      return saveRecord.run(buildEditNextMoveChanges(nextMove, values), t('meetings.editor.saved'));
    }
    return saveRecord.run(
      buildCreateNextMoveChanges({ ...values, topicId: nextMove?.topicId ?? topicId }, changeOptions),
      t('meetings.editor.added'),
    );
  }

  function deleteNextMove() {
    deleteRecord.run(buildDeleteNextMoveChanges(nextMoveId), t('meetings.editor.deleted'));
  }

  const footer = (
    <>
      <Button
        label={t('meetings.editor.save')}
        isLoading={saveRecord.isRunning}
        onPress={form.handleSubmit(saveNextMove)}
      />
      {currentNextMove && (
        <DeleteButton
          label={t('meetings.editor.delete')}
          title={t('meetings.editor.deleteTitle')}
          message={t('meetings.editor.deleteMessage')}
          onDelete={deleteNextMove}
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
      <ErrorBanner error={saveRecord.error ?? deleteRecord.error} />
      <ConfirmSheet {...promptProps} />
    </SheetScreen>
  );
}
