import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

export function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function expectServerClient(fakeApi, expectedFields) {
  return waitFor(() => expect(fakeApi.listRecords('client')).toMatchObject([expectedFields]));
}
