package domain

// RejectRequest asks the collector to correct Revision.
type RejectRequest struct {
	Revision int    `json:"revision"`
	Reason   string `json:"reason"`
	// KeepsEarlierReason makes it a conflict to replace the reason of an earlier rejection.
	KeepsEarlierReason bool `json:"-"`
}

// VoidRequest removes the effects of Revision, except its cash entries when KeepCashEntries is set.
type VoidRequest struct {
	RejectRequest
	KeepCashEntries bool `json:"keepCashEntries"`
}

// Reject returns the visit as rejected by request, and whether that changes it.
func (visit StoredVisit) Reject(request RejectRequest) (rejected StoredVisit, changed bool, err error) {
	if err := visit.validateReview(request); err != nil {
		return visit, false, err
	}
	if visit.State == VisitVoided {
		return visit, false, Errorf(CodeStateConflict, "visit %s is voided and cannot be rejected", visit.ID)
	}
	changed = visit.State != VisitRejected || *visit.RejectReason != request.Reason
	if changed && visit.State == VisitRejected && request.KeepsEarlierReason {
		return visit, false, Errorf(CodeStateConflict, "visit %s is already rejected with another reason", visit.ID)
	}
	visit.State, visit.RejectReason = VisitRejected, &request.Reason
	return visit, changed, nil
}

// Void returns the visit as voided by request, and whether that changes it.
func (visit StoredVisit) Void(request VoidRequest) (voided StoredVisit, changed bool, err error) {
	if err := visit.validateReview(request.RejectRequest); err != nil {
		return visit, false, err
	}
	if visit.State != VisitVoided {
		visit.State, visit.RejectReason, visit.KeepCashEntries = VisitVoided, &request.Reason, request.KeepCashEntries
		return visit, true, nil
	}
	if visit.KeepCashEntries != request.KeepCashEntries {
		return visit, false, Errorf(CodeStateConflict,
			"visit %s is already voided with keepCashEntries=%t", visit.ID, visit.KeepCashEntries)
	}
	return visit, false, nil
}

func (visit StoredVisit) validateReview(request RejectRequest) error {
	if request.Revision != visit.Revision {
		return Errorf(CodeRevisionConflict,
			"revision=%d is not the current revision %d of visit %s", request.Revision, visit.Revision, visit.ID)
	}
	var v Validator
	v.CheckRequiredText("reason", request.Reason, MaxNoteLength)
	return v.Err()
}
