package console

import (
	"encoding/json"
	"net/http"
	"net/url"
	"reflect"
	"strings"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
	"tallyroute/server/internal/textform"
)

const (
	// originalField is the hidden field that holds the values with which a form was opened.
	originalField = "original"
	// requestIDField is the hidden field whose UUID makes a repeated submit change nothing.
	requestIDField = "requestId"
	// recordVersionField is the hidden field that identifies the debt or the reading that the form showed.
	recordVersionField = "recordVersion"

	ruleNoSelection domain.Rule = "noSelection"
)

// formRenderer sends the page of a form.
type formRenderer func(r *request, f *form) error

// form is the text of an HTML form, with its errors.
type form struct {
	Values textform.Values
	// IsStale is set when the form was refused because its record changed after it was opened.
	IsStale bool

	locale      *locale.Locale
	original    textform.Values
	fieldErrors map[string]string // translated, by field
	conflicts   textform.Values   // the stored text of each field that two users changed
}

// newForm returns a form that shows values.
func (r *request) newForm(values textform.Values) *form {
	return &form{Values: values, locale: r.locale, original: values}
}

// parseForm returns the submitted form, or the query parameters of a GET request.
func (r *request) parseForm() *form {
	// An unreadable original makes every changed field a conflict, which loses nothing.
	original, _ := url.ParseQuery(r.Request.Form.Get(originalField))
	return &form{Values: flattenValues(r.Request.Form), locale: r.locale, original: flattenValues(original)}
}

// HasErrors reports whether any field is invalid.
func (f *form) HasErrors() bool {
	return len(f.fieldErrors) > 0
}

// EncodeOriginal returns the value of originalField.
func (f *form) EncodeOriginal() string {
	encoded := url.Values{}
	for name, text := range f.original {
		encoded.Set(name, text)
	}
	return encoded.Encode()
}

// attachErrors puts err's field errors on the form, and reports whether it has any.
func (f *form) attachErrors(err error) bool {
	f.fieldErrors = map[string]string{}
	for _, fieldError := range domain.GetFieldErrors(err) {
		f.fieldErrors[fieldError.Field] = f.locale.TranslateFieldError(fieldError)
	}
	return f.HasErrors()
}

// getStatus returns the HTTP status of a page that shows the form.
func (f *form) getStatus() int {
	switch {
	case f.IsStale:
		return http.StatusConflict
	case f.HasErrors():
		return http.StatusUnprocessableEntity
	default:
		return http.StatusOK
	}
}

// deriveRecordID returns the same id for a repeated submit, and another one if input differs.
// With the form's own id, a submit that corrects an earlier one would be ignored as a repeat.
func (f *form) deriveRecordID(input any) (uuid.UUID, error) {
	id, err := uuid.Parse(f.Values[requestIDField])
	if err != nil {
		return id, domain.Errorf(domain.CodeMalformedRequest, "%s=%q is not a UUID", requestIDField, f.Values[requestIDField])
	}
	encoded, err := json.Marshal(input)
	return uuid.NewSHA1(id, encoded), err
}

// setRecordVersion marks a submitted form as stale if it showed another version. It does so also
// beside field errors, since the form's next submit counts version as seen.
func (f *form) setRecordVersion(version string) {
	if seenVersion, isSubmitted := f.Values[recordVersionField]; isSubmitted && seenVersion != version {
		f.IsStale = true
	}
	f.Values[recordVersionField] = version
}

// showRefusedForm renders submitted again if err names invalid fields or is a state conflict.
// It returns any other error.
func (r *request) showRefusedForm(submitted *form, err error, renderForm formRenderer) error {
	submitted.IsStale = domain.GetErrorCode(err) == domain.CodeStateConflict
	if submitted.attachErrors(err) || submitted.IsStale {
		return renderForm(r, submitted)
	}
	return err
}

// readInput parses the form with one of textform's Read functions.
func readInput[Input any](f *form, read func(*textform.Reader) Input) (Input, error) {
	reader := textform.NewReader(f.Values)
	input := read(reader)
	return input, reader.Err()
}

// mergeInput is readInput after a three-way merge with stored, the record's current text.
// A field that the user left alone takes its stored value. One that both sides changed is an error,
// and submitting the form again then replaces the stored value.
func mergeInput[Input any](f *form, stored textform.Values, read func(*textform.Reader) Input) (Input, error) {
	var validator domain.Validator
	f.conflicts = textform.Values{}
	for name, storedText := range stored {
		if f.Values[name] == f.original[name] {
			f.Values[name] = storedText
		} else if storedText != f.original[name] && storedText != f.Values[name] {
			f.conflicts[name] = storedText
			validator.Addf(domain.FieldError{Field: name, Rule: domain.RuleInvalid}, " changed after the form was opened")
		}
	}
	f.original = stored

	input, err := readInput(f, read)
	// A repeated submit is no conflict, although its "60%" is now stored as "60".
	if err == nil && reflect.DeepEqual(input, read(textform.NewReader(stored))) {
		return input, nil
	}
	return input, domain.JoinFieldErrors(validator.Err(), err)
}

// addMissingSelection records that no option of a radio group was chosen.
func addMissingSelection(validator *domain.Validator, field string) {
	validator.Addf(domain.FieldError{Field: field, Rule: ruleNoSelection}, " has no selected option")
}

// flattenValues keeps each field's first value. It undoes the CRLF that a browser submits for a line break.
func flattenValues(values url.Values) textform.Values {
	flattened := make(textform.Values, len(values))
	for name := range values {
		flattened[name] = domain.SanitizeText(strings.ReplaceAll(values.Get(name), "\r\n", "\n"))
	}
	return flattened
}
