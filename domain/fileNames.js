import { joinParts } from './text';

// At up to 4 UTF-8 bytes per character, this stays under the 255-byte limit of file systems.
const MAX_BASE_NAME_LENGTH = 60;
const FALLBACK_BASE_NAME = 'Headbadge';

// Reserved in file systems or file URIs, plus control and text-direction characters.
const UNSAFE_CHARACTERS = /[<>:"/\\|?*#%[\]{}^`\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;

/** Builds a readable name for a shared file from user text: (['Gravel', 'Invoice'], 'pdf'). */
export function buildFileName(nameParts, extension) {
  const safeText = joinParts(nameParts, ' - ').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = [...safeText]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^[ .-]+|[ .-]+$/g, '');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
