import {ClientTextField} from './ClientTextField';
import {DuplicateHint} from './DuplicateHint';

/** @param {{control: object, setFocus: (fieldName: string) => void, hasDuplicateHints: boolean}} props */
export function ContactFields({control, setFocus, hasDuplicateHints}) {
  return (
    <>
      <ClientTextField control={control} name="phone" inputMode="tel" onSubmitEditing={() => setFocus('email')} />
      {hasDuplicateHints && <DuplicateHint control={control} fieldName="phone" />}
      <ClientTextField
        control={control}
        name="email"
        inputMode="email"
        autoCapitalize="none"
        onSubmitEditing={() => setFocus('handle')}
      />
      {hasDuplicateHints && <DuplicateHint control={control} fieldName="email" />}
      <ClientTextField
        control={control}
        name="handle"
        prefix="@"
        autoCapitalize="none"
        onSubmitEditing={() => setFocus('preferences')}
      />
    </>
  );
}
