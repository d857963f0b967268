// Hermes lacks these, so code that leans on one should fail here and not on a phone.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'ListFormat',
  'Locale',
  'DisplayNames',
]) {
  delete Intl[name];
}
