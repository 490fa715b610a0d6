package httpapi

import (
	"bytes"
	"encoding/json"
	"math"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/runtime"

	"tallyroute/server/internal/domain"
)

// maxExactInteger is the largest magnitude up to which a float64 holds every integer.
const maxExactInteger = 1 << 53

// DecodeVisit parses the "visit" part, checks it against the Visit schema and applies its defaults.
func (contract *Contract) DecodeVisit(visitJSON []byte) (domain.Visit, error) {
	decoder := json.NewDecoder(bytes.NewReader(visitJSON))
	decoder.UseNumber()
	var value any
	if err := decoder.Decode(&value); err != nil || len(bytes.TrimSpace(visitJSON[decoder.InputOffset():])) > 0 {
		return domain.Visit{}, domain.Errorf(domain.CodeMalformedRequest, `the part "visit" is not one JSON value`)
	}
	value = normalizeJSONValue(value)

	schema := contract.Document.Components.Schemas["Visit"].Value
	// The validator applies defaults only when it has a DefaultsSet callback.
	if err := schema.VisitJSON(value, openapi3.VisitAsRequest(), openapi3.DefaultsSet(func() {})); err != nil {
		return domain.Visit{}, convertRequestError(err)
	}
	var visit domain.Visit
	if err := runtime.BindJSONValue(value, &visit); err != nil {
		return domain.Visit{}, domain.FieldErrorf(domain.CodeValidationFailed, "visit", domain.RuleInvalid, "visit: %v", err)
	}
	return visit, nil
}

// normalizeJSONValue replaces NUL with U+FFFD in every string, as the decoder has done with lone
// surrogates, and rewrites integers such as 1500.0 or 1.5e3 so that they bind to integer fields.
func normalizeJSONValue(value any) any {
	switch typed := value.(type) {
	case string:
		return domain.SanitizeText(typed)
	case json.Number:
		return normalizeJSONNumber(typed)
	case []any:
		for index, item := range typed {
			typed[index] = normalizeJSONValue(item)
		}
	case map[string]any:
		for name, member := range typed {
			typed[name] = normalizeJSONValue(member)
		}
	}
	return value
}

func normalizeJSONNumber(number json.Number) json.Number {
	if !strings.ContainsAny(number.String(), ".eE") {
		return number
	}
	value, err := number.Float64()
	if err != nil || value != math.Trunc(value) || math.Abs(value) > maxExactInteger {
		return number
	}
	return json.Number(strconv.FormatInt(int64(value), 10))
}
