module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  bracketSpacing: false,
  printWidth: 120,
  singleQuote: true,
  trailingComma: 'all',
};
