package console

import (
	"net/http"
	"time"

	"tallyroute/server/internal/domain"
)

type deviceListView struct {
	listView[domain.DeviceSummary]
	Now time.Time
}

func (h *handler) addDeviceRoutes(routes router) {
	routes.get("/users/-/devices", h.listDevices)
	// The phone chooses its id, and one such as ".." is no path segment.
	h.newDeviceActivation().addRoutes(routes, "/users/-/devices/:receiptSeries")
}

func (h *handler) listDevices(r *request) error {
	view, err := h.loadDeviceList(r, domain.DeviceFilter{Search: r.parseForm().Values["search"]})
	if err != nil {
		return err
	}
	return r.renderPage(http.StatusOK, "device_list", view)
}

func (h *handler) loadDeviceList(r *request, filter domain.DeviceFilter) (deviceListView, error) {
	page, err := h.service.ListDevices(r, filter, r.getPageRequest())
	return deviceListView{newListView(r, page), h.service.GetCurrentTime()}, err
}

func (h *handler) getDevice(r *request) (domain.DeviceSummary, error) {
	receiptSeries, err := r.parseIntegerParam("receiptSeries")
	if err != nil {
		return domain.DeviceSummary{}, err
	}
	return h.service.GetDevice(r, receiptSeries)
}

func (h *handler) newDeviceActivation() activation[domain.DeviceSummary] {
	return activation[domain.DeviceSummary]{
		messagePrefix: "devices",
		getRecord:     h.getDevice,
		getLink: func(device domain.DeviceSummary) (string, string) {
			return device.FormatReceiptSeries() + " (" + device.UserDisplayName + ")", buildPath("users", "-", "devices")
		},
		setActive: func(r *request, device domain.DeviceSummary, isActive bool) error {
			if isActive {
				return h.service.RestoreDevice(r, r.actor, device.ID)
			}
			return h.service.RevokeDevice(r, r.actor, device.ID)
		},
	}
}
