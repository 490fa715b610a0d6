package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// SubmissionResult is the answer to a submission. IsNewRevision is false for a repeated or outdated one.
type SubmissionResult struct {
	Acknowledgement domain.VisitAcknowledgement
	IsNewRevision   bool
}

// SubmitVisit stores one revision of a visit exactly once, and adds the photos that are missing.
// submission.Visit must match the contract's Visit schema, with its defaults applied.
func (s *Service) SubmitVisit(ctx context.Context, actor domain.Actor, submission domain.Submission) (SubmissionResult, error) {
	if submission.Visit.UserID != actor.UserID {
		return SubmissionResult{}, domain.Errorf(domain.CodeForbidden, "userId=%s is not the token's user", submission.Visit.UserID)
	}
	submission.Visit = domain.NormalizeVisit(submission.Visit)
	if err := submission.Visit.Validate(); err != nil {
		return SubmissionResult{}, s.RefuseSubmission(ctx, actor, domain.SubmissionVisit, submission.Body, err)
	}
	result, err := runTransaction(ctx, s.store, func(tx *storage.Store) (SubmissionResult, error) {
		return s.processSubmission(ctx, tx, actor, submission)
	})
	if err != nil {
		return SubmissionResult{}, s.RefuseSubmission(ctx, actor, domain.SubmissionVisit, submission.Body, err)
	}
	return result, nil
}

func (s *Service) processSubmission(ctx context.Context, tx *storage.Store, actor domain.Actor, submission domain.Submission) (SubmissionResult, error) {
	previous, err := tx.LockVisit(ctx, submission.Visit.ID)
	if err != nil {
		return SubmissionResult{}, err
	}
	decision, err := domain.DecideSubmission(previous, submission.Visit)
	if err != nil {
		return SubmissionResult{}, err
	}

	switch decision {
	case domain.DecisionStore:
		acknowledgement, err := s.storeRevision(ctx, tx, actor, submission, previous)
		return SubmissionResult{Acknowledgement: acknowledgement, IsNewRevision: true}, err
	case domain.DecisionRecordVoidedCorrection:
		cause := domain.Errorf(domain.CodeStateConflict, "revision=%d corrects the voided visit %s", submission.Visit.Revision, previous.ID)
		if err := tx.UpsertFailedSubmission(ctx, domain.NewFailedSubmission(actor, domain.SubmissionVisit, submission.Body, cause, s.now())); err != nil {
			return SubmissionResult{}, err
		}
	}
	venue, err := tx.GetVenue(ctx, previous.VenueID)
	if err != nil {
		return SubmissionResult{}, err
	}
	machines, err := tx.ListVenueMachines(ctx, venue.ID, listAffectedMachineIDs(previous, submission.Visit))
	if err != nil {
		return SubmissionResult{}, err
	}
	acknowledgement, err := acknowledgeSubmission(ctx, tx, submission, *previous, venue, machines)
	return SubmissionResult{Acknowledgement: acknowledgement}, err
}

func (s *Service) storeRevision(
	ctx context.Context, tx *storage.Store, actor domain.Actor, submission domain.Submission, previous *domain.StoredVisit,
) (_ domain.VisitAcknowledgement, err error) {
	visit := submission.Visit
	var storedPhotoIDs []uuid.UUID
	if previous != nil {
		if storedPhotoIDs, err = tx.ListPhotoIDs(ctx, visit.ID); err != nil {
			return domain.VisitAcknowledgement{}, err
		}
	}
	change := visitChange{
		tx: tx, previous: previous, current: domain.AcceptSubmission(submission, previous, storedPhotoIDs),
		revision: &domain.VisitRevision{
			VisitID: visit.ID, Revision: visit.Revision, Content: visit, DeviceID: actor.DeviceID, ReceivedAt: submission.ReceivedAt,
		},
	}
	if err := change.applyChange(ctx, s.now()); err != nil {
		return domain.VisitAcknowledgement{}, err
	}
	return acknowledgeSubmission(ctx, tx, submission, change.current, *change.venues[visit.VenueID], change.machines)
}

// acknowledgeSubmission adds the submission's photos to visit, and returns the state that the phone must store.
func acknowledgeSubmission(
	ctx context.Context, tx *storage.Store, submission domain.Submission, visit domain.StoredVisit, venue domain.Venue, machines []domain.Machine,
) (domain.VisitAcknowledgement, error) {
	visit, err := addMissingPhotos(ctx, tx, visit, submission.Photos)
	if err != nil {
		return domain.VisitAcknowledgement{}, err
	}
	statuses := []domain.VisitStatus{visit.GetStatus()}
	if err := attachPreviousReadings(ctx, tx, statuses); err != nil {
		return domain.VisitAcknowledgement{}, err
	}
	return domain.VisitAcknowledgement{
		VisitStatus: statuses[0], Venue: venue, Machines: machines, RefusedPhotoIDs: submission.ListRefusedPhotoIDs(visit.MissingPhotoIDs),
	}, nil
}
