const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"]+|\b[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/gi;
const TRAILING_PUNCTUATION = ".,;:!?'’”…]";

/** Removes the sentence's punctuation, and a closing parenthesis that the link did not open. */
function trimLink(text) {
  const endsSentence = character =>
    TRAILING_PUNCTUATION.includes(character) || (character === ')' && !text.includes('('));
  let length = text.length;
  while (endsSentence(text[length - 1])) {
    length -= 1;
  }
  return text.slice(0, length);
}

function getLinkUrl(text) {
  if (/^https?:/i.test(text)) {
    // Android matches the scheme case-sensitively, and keyboards capitalize a sentence's start.
    return text.replace(/^https?/i, scheme => scheme.toLowerCase());
  }
  return /^www\./i.test(text) ? `https://${text}` : `mailto:${text}`;
}

/** Splits `body` into `{text, url?}` segments. Only web and email addresses become links. */
export function splitLinks(body) {
  const segments = [];
  let offset = 0;
  for (const match of body.matchAll(LINK_PATTERN)) {
    const text = trimLink(match[0]);
    segments.push({text: body.slice(offset, match.index)}, {text, url: getLinkUrl(text)});
    offset = match.index + text.length;
  }
  return [...segments, {text: body.slice(offset)}].filter(segment => segment.text);
}
