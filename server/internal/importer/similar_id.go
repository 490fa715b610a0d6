package importer

import "strings"

// similarIDIndex holds stored ids by what remains of them after a spreadsheet or a typist alters them.
type similarIDIndex map[string]string

func newSimilarIDIndex(storedIDs []string) similarIDIndex {
	index := make(similarIDIndex, len(storedIDs))
	for _, id := range storedIDs {
		index[normalizeID(id)] = id
	}
	return index
}

// checkNewRecord warns if the record may be a stored one that lost its leading zeros or its letter case.
func (index similarIDIndex) checkNewRecord(source *record) {
	if storedID, isSimilar := index[normalizeID(source.id)]; isSimilar {
		source.addWarning(idField, Problem{Cause: CauseSimilarID, detail: storedID})
	}
}

func normalizeID(id string) string {
	return strings.TrimLeft(strings.ToLower(id), "0")
}
