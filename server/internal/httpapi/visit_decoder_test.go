package httpapi_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/httpapi"
)

// FuzzDecodeVisit requires every input to give a client error, or a visit that PostgreSQL can store
// and that equals its stored copy, on which idempotency depends.
func FuzzDecodeVisit(f *testing.F) {
	validJSON := fmt.Sprintf(minimalVisitFormat, uuid.Nil)
	f.Add(validJSON)
	f.Add(`[[], null, 1e999]`)
	for _, replacement := range [][2]string{
		{`"in": 2500`, `"in": 2.5e3, "note": "\u0000\ud800", "countedCashCents": -0`},
		{`"in": 2500`, `"in": 1e999`},
		{`"rollover": false`, `"rollover": true, "meterReset": {"finalIn": 1000, "finalOut": 400, "initialIn": 1000, "initialOut": 400}`},
		{`2025-03-04T09:45:00Z`, `9999-12-31T23:59:59-23:59`},
		{`2025-03-04T09:45:00Z`, `2016-12-31T23:59:60Z`},
		{`"revision": 1`, `"revision": 1, "kind": null, "lat": -0.0`},
		{`"movements": []`, `"movements": [{"id": "` + uuid.Max.String() + `", "machineId": "M001", "action": "transfer", "targetVenueId": "V2"}]`},
	} {
		f.Add(strings.Replace(validJSON, replacement[0], replacement[1], 1))
	}
	contract, err := httpapi.LoadContract()
	require.NoError(f, err)

	f.Fuzz(func(t *testing.T, visitJSON string) {
		visit, err := contract.DecodeVisit([]byte(visitJSON))
		if err == nil {
			visit = domain.NormalizeVisit(visit)
			err = visit.Validate()
		}
		if err != nil {
			require.True(t, domain.IsContentError(err) || !json.Valid([]byte(visitJSON)), "valid JSON must be refused by field: %v", err)
			require.NotEqual(t, domain.CodeInternal, domain.GetErrorCode(err))
			return
		}

		encoded, err := json.Marshal(visit)
		require.NoError(t, err)
		require.NotContains(t, strings.ReplaceAll(string(encoded), `\\`, ""), `\u0000`)
		var storedVisit domain.Visit
		require.NoError(t, json.Unmarshal(encoded, &storedVisit))
		require.Equal(t, visit, storedVisit)
	})
}
