/**
 * What the users did, and so what the account must finally hold. It knows nothing of timestamps or of the merge rule.
 *
 * Every written value is unique. An edit supersedes the value that its device showed, and the values that no edit
 * superseded are the field's candidates. An uncontested field has one candidate, and concurrent edits leave several.
 */
export function createModel() {
  const entriesById = new Map();

  function recordEdit(shownRecord, fields) {
    const {candidatesByField} = entriesById.get(shownRecord.id);
    for (const [field, value] of Object.entries(fields)) {
      const remainingValues = (candidatesByField.get(field) ?? []).filter(
        candidate => candidate !== shownRecord[field],
      );
      candidatesByField.set(field, [...remainingValues, value]);
    }
  }

  function recordCreate({entity, id, parentId, device, fields = {}}) {
    entriesById.set(id, {entity, id, parentId, device, isDeleted: false, candidatesByField: new Map()});
    recordEdit({id}, fields);
  }

  function recordDelete(id) {
    entriesById.get(id).isDeleted = true;
  }

  function isDeleted(id) {
    const entry = entriesById.get(id);
    return entry !== undefined && (entry.isDeleted || isDeleted(entry.parentId));
  }

  return {
    recordCreate,
    recordEdit,
    recordDelete,
    isDeleted,
    getEntry: id => entriesById.get(id),
    /** In the order of creation. */
    listEntries: () => [...entriesById.values()],
  };
}
