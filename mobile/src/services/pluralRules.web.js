// Browsers have Intl.PluralRules.
