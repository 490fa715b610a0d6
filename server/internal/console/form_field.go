package console

import "tallyroute/server/internal/locale"

// formField is the data of the controls in templates/partials/form.html.
type formField struct {
	Name    string
	Value   string
	LabelID string
	HintID  string
	Options []option

	form *form
}

// option is one choice of a select or a radio group. Only a radio group shows Hint.
type option struct {
	Value string
	Label string
	Hint  string
}

// Field returns the field called name. Its label is the message "field.<name>".
func (f *form) Field(name string) formField {
	return formField{Name: name, Value: f.Values[name], LabelID: "field." + name, form: f}
}

// WithLabel replaces the label with another message.
func (field formField) WithLabel(messageID string) formField {
	field.LabelID = messageID
	return field
}

// WithHint adds a message under the control.
func (field formField) WithHint(messageID string) formField {
	field.HintID = messageID
	return field
}

// WithOptions sets the choices of a select or a radio group.
func (field formField) WithOptions(options []option) formField {
	field.Options = options
	return field
}

// ErrorMessage returns the translated error, or "" for a valid field.
func (field formField) ErrorMessage() string {
	storedText, isConflict := field.form.conflicts[field.Name]
	if !isConflict {
		return field.form.fieldErrors[field.Name]
	}
	for _, choice := range field.Options {
		if choice.Value == storedText {
			storedText = choice.Label
			break
		}
	}
	return field.form.locale.Translate("form.conflict", "Value", storedText)
}

// buildOptions labels each value with the message "<messagePrefix>.<value>".
func buildOptions[Value ~string](l *locale.Locale, messagePrefix string, values []Value) []option {
	options := make([]option, len(values))
	for index, value := range values {
		options[index] = option{Value: string(value), Label: l.Translate(messagePrefix + "." + string(value))}
	}
	return options
}

// buildHintedOptions is buildOptions with the hints "<messagePrefix>.<value>.hint".
func buildHintedOptions[Value ~string](l *locale.Locale, messagePrefix string, values []Value) []option {
	options := buildOptions(l, messagePrefix, values)
	for index, choice := range options {
		options[index].Hint = l.Translate(messagePrefix + "." + choice.Value + ".hint")
	}
	return options
}
