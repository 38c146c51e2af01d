import {memo} from 'react';
import {PatchTestLine} from '../../../allergies/PatchTestStatus';
import {ReactionNotices} from '../../../allergies/ReactionNotices';
import {AllergyCheckLine} from '../../../components/AllergyCheckLine';
import {NoteQuote} from '../../../components/NoteQuote';
import {Notice} from '../../../components/Notice';
import {useToday} from '../../../components/useToday';
import {listHealthLabels} from '../../../domain/consultation';
import {formatSetAge} from '../../../domain/setSummary';
import {strings} from '../../../strings';
import {joinDetails} from '../../joinDetails';

/** What to know before starting: safety first, then the note of `lastSet` and the client's preferences. */
export const ClientReminders = memo(({client, records, lastSet}) => {
  const today = useToday();
  const healthText = joinDetails(listHealthLabels(client, today));
  const {formatLastTime, preferences} = strings.sets.editor;
  return (
    <>
      <ReactionNotices records={records} />
      <AllergyCheckLine client={client} records={records} />
      {healthText !== '' && <Notice tone="neutral" icon="clipboard-pulse-outline" message={healthText} />}
      <PatchTestLine records={records} />
      {lastSet?.notes && <NoteQuote label={formatLastTime(formatSetAge(lastSet.date, today))} text={lastSet.notes} />}
      {client.preferences && <NoteQuote label={preferences} text={client.preferences} />}
    </>
  );
});
