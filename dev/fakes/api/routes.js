import {SAMPLE_PHOTO_BLOB} from '../photos/memoryPhotoFiles.fake';
import {createId} from '../../../js/utilities/createId';
import {applyChange} from './changes';

const NO_CONTENT = {status: 204};

function createResponse(data) {
  return {status: 200, data};
}

export function createErrorResponse(status, code) {
  return {status, data: {error: {code, message: `fake API responded with ${code}`}}};
}

function signIn({sessions, settings}, {body}) {
  const [prefix, subject, email] = body.idToken.split(':');
  if (prefix !== 'dev' || !email) {
    return createErrorResponse(401, 'unauthenticated');
  }
  const {account, ...tokens} = sessions.signIn({subject, email});
  return createResponse({...tokens, user: {...account.user, isPro: settings.isPro}});
}

function refreshSession({sessions}, {body}) {
  const sessionToken = sessions.issueSessionToken(body.refreshToken);
  if (!sessionToken) {
    return createErrorResponse(401, sessions.isAccountDeleted(body.accountId) ? 'account_deleted' : 'unauthenticated');
  }
  return createResponse({sessionToken});
}

function signOut({sessions}, {sessionToken}) {
  sessions.signOut(sessionToken);
  return NO_CONTENT;
}

function pushChanges({settings}, {account, body}) {
  if (account.isCursorLost(body.cursor)) {
    return createErrorResponse(409, 'history_lost');
  }
  const results = body.changes.map(change => {
    const code = settings.getRejectionCode?.(change) || applyChange(account, change);
    return code
      ? {id: change.id, status: 'rejected', error: {code, message: `fake API rejected the change with ${code}`}}
      : {id: change.id, status: 'applied'};
  });
  return createResponse({results, cursor: account.renewCursor(body.cursor)});
}

function pullPage({settings}, {account, params}) {
  return createResponse({...account.readPage(params.since), user: {...account.user, isPro: settings.isPro}});
}

function deleteClient(server, {account, resourceId}) {
  account.deleteRecord('client', resourceId);
  return NO_CONTENT;
}

function uploadPhoto({photoFiles}, {account, body}) {
  const {id, setId, clientId, position, createdAt = new Date().toISOString(), file, width = 1536, height = 2048} = body;
  const parent = account.getRecord(setId ?? clientId);
  if (!parent) {
    return createErrorResponse(404, 'parent_not_found');
  }
  if (parent.deletedAt || account.getRecord(id)?.deletedAt) {
    return createErrorResponse(410, 'record_deleted');
  }
  const result = {id, storageKey: `photos/${id}`, url: `/photos/${id}`};
  photoFiles.set(id, file);
  const photo = {
    ...result,
    setId,
    clientId,
    position: Number(position),
    width,
    height,
    createdAt,
    updatedAt: createdAt,
  };
  account.putRecord(setId ? 'photo' : 'formPhoto', photo);
  return createResponse(result);
}

function downloadPhoto({photoFiles}, {account, resourceId}) {
  const photo = account.getRecord(resourceId);
  return photo && !photo.deletedAt
    ? createResponse(photoFiles.get(resourceId) ?? SAMPLE_PHOTO_BLOB)
    : createErrorResponse(404, 'record_not_found');
}

function verifyPurchase({sessions, settings, purchaseOwnerIds}, {account, body}) {
  const [, state, purchaseId] = body.receipt.match(/^dev:(active|expired):(.+)$/) ?? [];
  if (!purchaseId) {
    return createErrorResponse(400, 'invalid_receipt');
  }
  const ownerId = purchaseOwnerIds.get(purchaseId) ?? account.user.accountId;
  if (ownerId !== account.user.accountId && !sessions.isAccountDeleted(ownerId)) {
    return createErrorResponse(409, 'purchase_owned_by_another_account');
  }
  purchaseOwnerIds.set(purchaseId, account.user.accountId);
  settings.isPro = state === 'active';
  account.user.proCheckedAt = new Date().toISOString();
  return createResponse({isPro: settings.isPro, checkedAt: account.user.proCheckedAt});
}

function deleteAccount({sessions}, {account}) {
  sessions.deleteAccount(account);
  return NO_CONTENT;
}

const ROUTES = [
  {pattern: /^(?:GET|HEAD) \/(?:healthz|readyz)$/, handler: () => NO_CONTENT, isPublic: true},
  {pattern: /^POST \/auth\/google$/, handler: signIn, isPublic: true},
  {pattern: /^POST \/auth\/refresh$/, handler: refreshSession, isPublic: true},
  {pattern: /^POST \/auth\/logout$/, handler: signOut},
  {pattern: /^POST \/sync$/, handler: pushChanges},
  {pattern: /^GET \/sync$/, handler: pullPage},
  {pattern: /^DELETE \/clients\/(.+)$/, handler: deleteClient},
  {pattern: /^POST \/photos$/, handler: uploadPhoto},
  {pattern: /^GET \/photos\/(.+)$/, handler: downloadPhoto},
  {pattern: /^POST \/billing\/verify$/, handler: verifyPurchase},
  {pattern: /^POST \/account\/exports$/, handler: () => createResponse({url: `/exports/${createId()}`})},
  {pattern: /^GET \/exports\/.+$/, handler: () => createResponse(new Blob([])), isPublic: true},
  {pattern: /^DELETE \/account$/, handler: deleteAccount},
];

/** @param {import('../api.fake').FakeRequest} request */
export function routeRequest(server, request) {
  const route = ROUTES.find(({pattern}) => pattern.test(request.route));
  if (!route) {
    return createErrorResponse(404, 'route_not_found');
  }
  const account = server.sessions.findAccount(request.sessionToken);
  if (!account && !route.isPublic) {
    return createErrorResponse(401, 'unauthenticated');
  }
  return route.handler(server, {...request, account, resourceId: request.route.match(route.pattern)[1]});
}
