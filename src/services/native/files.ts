import type { Directory, File } from 'expo-file-system';

/** Android refuses a part without a `type`. */
type FilePart = { uri: string; name: string; type: string };

/** React Native streams the file at `part.uri`. The DOM types allow only a Blob. */
export function appendFilePart(formData: FormData, fieldName: string, part: FilePart): void {
  formData.append(fieldName, part as unknown as Blob);
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
