package textform

import (
	"regexp"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"

	"tallyroute/server/internal/domain"
)

// maxIntegerDigits keeps a number of cents within an int64.
const maxIntegerDigits = 15

// ambiguityPolicy decides how to read "1.000", whose separator can group thousands or start decimals.
type ambiguityPolicy int

const (
	refuseAmbiguity ambiguityPolicy = iota
	preferDecimals
	preferGrouping
)

var (
	ambiguousPattern      = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
	nonDigitPattern       = regexp.MustCompile(`\D`)
	currencySymbolPattern = regexp.MustCompile(`(?i)^([-−+(]?) ?(?:\p{Sc}|euro?)|(?:\p{Sc}|euro?)(\)?)$`)
	// accountingNegativePattern matches "(12.50)" and "12.50-".
	accountingNegativePattern = regexp.MustCompile(`^(?:\((.*\d)\p{Zs}?\)|(.*\d)-)$`)

	// Each pattern captures the integer part, of at most maxIntegerDigits, and the decimals.
	numberPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(\d{0,15})(?:[.,](\d{0,20}))?$`),                             // 1234.50 or 1234,50
		regexp.MustCompile(`^([1-9]\d{0,2}(?:,\d{3}){1,4})(?:\.(\d{0,20}))?$`),            // 1,234.50
		regexp.MustCompile(`^([1-9]\d{0,2}(?:\.\d{3}){1,4})(?:,(\d{0,20}))?$`),            // 1.234,50
		regexp.MustCompile(`^([1-9]\d{0,2}(?:[\p{Zs}'’]\d{3}){1,4})(?:[.,](\d{0,20}))?$`), // 1 234,50
	}
)

// parseNumber reads a signed number in English or Italian notation, or returns the rule that text breaks.
func parseNumber(text string, policy ambiguityPolicy) (decimal.Decimal, domain.Rule) {
	text = strings.Replace(strings.TrimSpace(text), "−", "-", 1)
	if text == "" {
		return decimal.Zero, domain.RuleRequired
	}
	// Most cells of an import are plain integers, and the patterns below would take a quarter of its time.
	if integer, err := strconv.ParseInt(text, 10, 64); err == nil && len(text) <= maxIntegerDigits {
		return decimal.NewFromInt(integer), ""
	}
	text = accountingNegativePattern.ReplaceAllString(text, "-$1$2")
	sign := ""
	if text[0] == '-' || text[0] == '+' {
		sign, text = text[:1], strings.TrimSpace(text[1:])
	}

	if ambiguousPattern.MatchString(text) {
		if policy == refuseAmbiguity {
			return decimal.Zero, domain.RuleAmbiguous
		}
		if policy == preferGrouping {
			text = nonDigitPattern.ReplaceAllString(text, "")
		}
	}
	for _, pattern := range numberPatterns {
		if match := pattern.FindStringSubmatch(text); match != nil && match[1]+match[2] != "" {
			return decimal.RequireFromString(sign + "0" + nonDigitPattern.ReplaceAllString(match[1], "") + "." + match[2] + "0"), ""
		}
	}
	return decimal.Zero, domain.RuleNumber
}

// DisambiguateDecimal takes a number whose point is known to start its decimals, such as a spreadsheet's
// numeric 1.234, and returns text that a Reader never reads as thousands.
func DisambiguateDecimal(text string) string {
	if ambiguousPattern.MatchString(strings.TrimPrefix(text, "-")) {
		return text + "0"
	}
	return text
}

// IsBareFraction reports whether text is a number between 0 and 1 with no percent sign: "0.5" can mean 50% or 0.5%.
func IsBareFraction(text string) bool {
	value, _ := parseNumber(text, preferDecimals) // Text that is no number reads as 0.
	return value.IsPositive() && value.IntPart() == 0
}

func removeCurrencySymbols(text string) string {
	return currencySymbolPattern.ReplaceAllString(text, "$1$2")
}
