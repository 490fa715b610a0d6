package console

// labeledValue is one value of a visit or day report, as text.
type labeledValue struct {
	Label string
	Text  string
}

// valueDifference has an empty From for an added value, and an empty To for a removed one.
type valueDifference struct {
	Label    string
	From, To string
}

type labeledValues []labeledValue

func (values *labeledValues) addValue(label, text string) {
	if text != "" {
		*values = append(*values, labeledValue{label, text})
	}
}

// subtractValues returns the values that others lacks. A repeated value counts once for each occurrence.
func (values labeledValues) subtractValues(others labeledValues) labeledValues {
	counts := map[labeledValue]int{}
	for _, value := range others {
		counts[value]++
	}
	var remaining labeledValues
	for _, value := range values {
		if counts[value]--; counts[value] < 0 {
			remaining = append(remaining, value)
		}
	}
	return remaining
}

// diffValues lists the removed values, and then the changed and added ones.
func diffValues(beforeValues, afterValues labeledValues) []valueDifference {
	removedTexts := map[string][]string{} // by label
	for _, value := range beforeValues.subtractValues(afterValues) {
		removedTexts[value.Label] = append(removedTexts[value.Label], value.Text)
	}
	takeRemovedText := func(label string) (text string) {
		if texts := removedTexts[label]; len(texts) > 0 {
			text, removedTexts[label] = texts[0], texts[1:]
		}
		return text
	}

	var differences []valueDifference
	for _, value := range afterValues.subtractValues(beforeValues) {
		differences = append(differences, valueDifference{Label: value.Label, From: takeRemovedText(value.Label), To: value.Text})
	}
	var removals []valueDifference
	for _, value := range beforeValues {
		if text := takeRemovedText(value.Label); text != "" {
			removals = append(removals, valueDifference{Label: value.Label, From: text})
		}
	}
	return append(removals, differences...)
}
