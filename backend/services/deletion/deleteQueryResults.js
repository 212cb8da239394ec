/** Deletes every document that `query` matches. It reads ids only, so photo bytes stay unread. */
export async function deleteQueryResults(query) {
  const { docs: snapshots } = await query.select().get();
  // The default limit is 500 writes a second. The writer still backs off when Firestore is busy.
  const writer = query.firestore.bulkWriter({ throttling: false });
  // close() never rejects: a failure shows only in the promise of its own write.
  await Promise.all([...snapshots.map((snapshot) => writer.delete(snapshot.ref)), writer.close()]);
}
