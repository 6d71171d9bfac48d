// Hermes has none of these, so no test may lean on them.
delete Intl.PluralRules;
delete Intl.Segmenter;
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatToParts;
