import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import DateField from '../../../components/form/DateField';
import MemberField from '../../../components/form/MemberField';
import TextField from '../../../components/form/TextField';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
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
import DeleteNextMoveButton from '../components/DeleteNextMoveButton';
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
  const { commit, promptProps } = useEditorCommit(form.formState.isDirty);
  const wasDeletedRemotely = nextMove !== null && currentNextMove === null && !commit.isRunning;

  function saveNextMove(values) {
    if (currentNextMove) {
      return commit.run(buildEditNextMoveChanges(nextMove, values), t('meetings.editor.saved'));
    }
    return commit.run(
      buildCreateNextMoveChanges({ ...values, topicId }, changeOptions),
      t('meetings.editor.added'),
    );
  }

  function deleteNextMove() {
    commit.run(buildDeleteNextMoveChanges(nextMoveId), t('meetings.editor.deleted'));
  }

  const footer = (
    <>
      <Button
        label={t('meetings.editor.save')}
        isLoading={commit.isRunning}
        onPress={form.handleSubmit(saveNextMove)}
      />
      {currentNextMove && <DeleteNextMoveButton onDelete={deleteNextMove} />}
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
    </SheetScreen>
  );
}
