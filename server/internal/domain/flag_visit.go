package domain

import (
	"time"

	"github.com/google/uuid"
)

// OfficeRecords is what the server's records say about a visit's subjects.
type OfficeRecords struct {
	Venue                Venue
	Machines             map[string]Machine
	MeterWindows         map[string]MeterWindow
	Movements            []StoredMovement // of every revision of the visit
	ExpectedOldDebtCents int64
	SameReceiptVisitID   *uuid.UUID
}

// DetectVisitFlags returns every flag of a visit. A voided visit has none.
func DetectVisitFlags(visit StoredVisit, records OfficeRecords) ([]Flag, error) {
	if visit.State == VisitVoided {
		return nil, nil
	}
	flags := detectMasterDataFlags(visit.Visit, records)
	for _, reading := range visit.Readings {
		window := records.MeterWindows[reading.MachineID]
		varianceFlags, err := detectCashVarianceFlags(reading, visit.CashOps)
		if err != nil {
			return nil, err
		}
		flags = append(flags, DetectContinuityFlags(window.Previous, window.Current)...)
		flags = append(flags, detectMeterEventFlags(reading)...)
		flags = append(flags, varianceFlags...)
	}
	flags = append(flags, DetectOutdatedDebtFlags(visit.Visit, records.ExpectedOldDebtCents)...)
	flags = append(flags, detectClosingFlags(visit, records.SameReceiptVisitID)...)
	flags = append(flags, DetectMissingPhotoFlags(visit)...)
	for index := range flags {
		flags[index].VisitID = visit.ID
	}
	return flags, nil
}

// DetectOutdatedDebtFlags flags a visit whose old debt is not expectedOldDebtCents.
func DetectOutdatedDebtFlags(visit Visit, expectedOldDebtCents int64) []Flag {
	if visit.OldResidualDebtCents == expectedOldDebtCents {
		return nil
	}
	return []Flag{{
		VisitID: visit.ID, Code: FlagOutdatedDebt, AmountCents: new(expectedOldDebtCents - visit.OldResidualDebtCents),
		Detail: map[string]any{"visitDebtCents": visit.OldResidualDebtCents, "officeDebtCents": expectedOldDebtCents},
	}}
}

// DetectMissingPhotoFlags returns one flag for each missing photo of an unvoided visit.
func DetectMissingPhotoFlags(visit StoredVisit) []Flag {
	if visit.State == VisitVoided {
		return nil
	}
	machineIDs := map[uuid.UUID]*string{}
	for _, reference := range visit.listPhotoReferences() {
		machineIDs[reference.photoID] = reference.machineID
	}
	var flags []Flag
	for _, photoID := range visit.MissingPhotoIDs {
		flags = append(flags, Flag{
			VisitID: visit.ID, Code: FlagMissingPhoto, MachineID: machineIDs[photoID], Detail: map[string]any{"photoId": photoID},
		})
	}
	return flags
}

func detectMeterEventFlags(reading Reading) []Flag {
	reset := reading.MeterReset
	hasRolledOver := reading.PrevIn != nil && (reading.In < *reading.PrevIn || reading.Out < *reading.PrevOut)
	if reset == nil && !hasRolledOver {
		return nil
	}
	flag := Flag{
		Code: FlagRollover, MachineID: new(reading.MachineID),
		Detail: map[string]any{"prevIn": reading.PrevIn, "prevOut": reading.PrevOut, "in": reading.In, "out": reading.Out},
	}
	if reset != nil {
		flag.Code = FlagMeterReset
		flag.Detail["finalIn"], flag.Detail["finalOut"] = reset.FinalIn, reset.FinalOut
		flag.Detail["initialIn"], flag.Detail["initialOut"] = reset.InitialIn, reset.InitialOut
	}
	return []Flag{flag}
}

func detectCashVarianceFlags(reading Reading, cashOps []CashOp) ([]Flag, error) {
	if reading.CountedCashCents == nil {
		return nil, nil
	}
	amounts, err := CalculateReadingAmounts(reading, "")
	if err != nil {
		return nil, err
	}
	expectedCashCents := amounts.NetCents
	for _, cashOp := range cashOps {
		if cashOp.Type == CashOpRefill && isEqualPointee(cashOp.MachineID, &reading.MachineID) {
			expectedCashCents += cashOp.AmountCents
		}
	}
	if *reading.CountedCashCents == expectedCashCents {
		return nil, nil
	}
	return []Flag{{
		Code: FlagCashVariance, MachineID: new(reading.MachineID), AmountCents: new(*reading.CountedCashCents - expectedCashCents),
		Detail: map[string]any{"countedCashCents": *reading.CountedCashCents, "expectedCashCents": expectedCashCents},
	}}, nil
}

func detectClosingFlags(visit StoredVisit, sameReceiptVisitID *uuid.UUID) []Flag {
	var flags []Flag
	if visit.Totals.DebtAdjustmentCents != 0 {
		flags = append(flags, Flag{
			Code: FlagDebtAdjustment, AmountCents: new(visit.Totals.DebtAdjustmentCents),
			Detail: map[string]any{"reason": visit.DebtAdjustmentReason},
		})
	}
	if sameReceiptVisitID != nil {
		flags = append(flags, Flag{
			Code: FlagDuplicateReceiptNumber, RelatedVisitID: sameReceiptVisitID,
			Detail: map[string]any{"receiptNumber": visit.ReceiptNumber},
		})
	}
	if (time.Duration(visit.ClockSkewSeconds) * time.Second).Abs() > maxClockSkew {
		flags = append(flags, Flag{Code: FlagClockSkew, Detail: map[string]any{"skewSeconds": visit.ClockSkewSeconds}})
	}
	return flags
}
