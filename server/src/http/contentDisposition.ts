/** Formats the header of a download. RFC 8187 escapes more characters than a URL does. */
export function formatContentDisposition(fileName: string): string {
  const encodedName = encodeURIComponent(fileName).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename*=UTF-8''${encodedName}`;
}
