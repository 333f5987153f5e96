module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  bracketSpacing: false,
  printWidth: 100,
  singleQuote: true,
  trailingComma: 'all',
  // Unwrapped prose also keeps wide tables free of padding.
  proseWrap: 'never',
};
