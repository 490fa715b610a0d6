package domain

// FlagPriorities orders flags, those that concern money first.
var FlagPriorities = []FlagCode{
	FlagMeterOverlap, FlagMeterGap, FlagCashVariance, FlagDebtAdjustment, FlagOutdatedTerms, FlagOutdatedDebt, FlagMeterReset,
	FlagRollover, FlagWrongVenue, FlagInactiveVenue, FlagDuplicateReceiptNumber, FlagClockSkew, FlagMissingPhoto,
}
