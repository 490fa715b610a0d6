package httpapi

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"io"
	"iter"
	"net/http"

	"tallyroute/server/internal/domain"
)

// masterDataResponse is encoded MasterData. Sending it closes it.
type masterDataResponse struct{ body *spool }

// GetMasterData encodes each row as it is read. The spool keeps a slow phone from holding either
// the whole response in memory or a database connection.
func (h *handler) GetMasterData(ctx context.Context, request GetMasterDataRequestObject) (GetMasterDataResponseObject, error) {
	body := &spool{}
	err := h.service.StreamMasterData(ctx, getActor(ctx), getValueOrZero(request.Params.Since), func(data domain.MasterDataStream) error {
		return encodeMasterData(body, data)
	})
	if err != nil {
		return nil, errors.Join(err, body.Close())
	}
	return masterDataResponse{body}, nil
}

func (response masterDataResponse) VisitGetMasterDataResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	_, err := io.Copy(w, response.body.newReader())
	return errors.Join(err, response.body.Close())
}

// encodeMasterData ignores the errors of WriteString, because Flush returns the first of them.
func encodeMasterData(destination io.Writer, data domain.MasterDataStream) error {
	writer := bufio.NewWriterSize(destination, maxSpoolMemoryBytes)
	encoder := json.NewEncoder(writer)
	_, _ = writer.WriteString(`{"company":`)
	if err := encoder.Encode(data.Company); err != nil {
		return err
	}
	_, _ = writer.WriteString(`,"venues":[`)
	if err := encodeArrayItems(writer, data.Venues); err != nil {
		return err
	}
	_, _ = writer.WriteString(`],"machines":[`)
	if err := encodeArrayItems(writer, data.Machines); err != nil {
		return err
	}
	_, _ = writer.WriteString(`],"nextSince":`)
	if err := encoder.Encode(data.NextSince); err != nil {
		return err
	}
	_, _ = writer.WriteString("}")
	return writer.Flush()
}

func encodeArrayItems[T any](writer *bufio.Writer, items iter.Seq2[T, error]) error {
	encoder, separator := json.NewEncoder(writer), ""
	for item, err := range items {
		if err != nil {
			return err
		}
		_, _ = writer.WriteString(separator)
		if err := encoder.Encode(&item); err != nil {
			return err
		}
		separator = ","
	}
	return nil
}
