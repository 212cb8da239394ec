/** Deletes `entry`, an expo-file-system File or Directory. Its `delete` throws when it is missing. */
export function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}
