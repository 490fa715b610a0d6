package console

import (
	"net/http"
	"slices"

	"tallyroute/server/internal/domain"
)

type userListView struct {
	listView[domain.UserSummary]
	Roles    []option
	Statuses []option
}

type userDetailView struct {
	domain.User
	IsCurrentUser bool
	Devices       deviceListView
}

func (h *handler) addUserRoutes(routes router) {
	routes.get("/users", h.listUsers)
	routes.get("/users/-/new", showNewUserForm)
	routes.post("/users/-/new", h.createUser)
	routes.get("/users/:id", loadRecord(h.getUser, h.showUser))
	routes.get("/users/:id/edit", loadRecord(h.getUser, showRenameForm))
	routes.post("/users/:id/edit", loadRecord(h.getUser, h.renameUser))
	routes.get("/users/:id/password", loadRecord(h.getUser, showPasswordForm))
	routes.post("/users/:id/password", loadRecord(h.getUser, h.resetPassword))
	h.newUserActivation().addRoutes(routes, "/users/:id")
}

func (h *handler) listUsers(r *request) error {
	values := r.parseForm().Values
	filter := domain.UserFilter{Search: values["search"], Role: domain.Role(values["role"]), Status: domain.UserStatus(values["status"])}
	page, err := h.service.ListUserSummaries(r, filter, r.getPageRequest())
	if err != nil {
		return err
	}
	return r.renderPage(http.StatusOK, "user_list", userListView{
		newListView(r, page), buildOptions(r.locale, "role", domain.Roles), buildOptions(r.locale, "status", domain.UserStatuses),
	})
}

// NeedsFirstCollector reports whether the page lists every user, and none is a collector.
func (view userListView) NeedsFirstCollector() bool {
	return !view.IsFiltered && view.NextURL == "" &&
		!slices.ContainsFunc(view.Rows, func(user domain.UserSummary) bool { return user.Role == domain.RoleCollector })
}

func (h *handler) getUser(r *request) (domain.User, error) {
	id, err := r.parseUUIDParam("id")
	if err != nil {
		return domain.User{}, err
	}
	return h.service.GetUser(r, id)
}

func (h *handler) showUser(r *request, user domain.User) error {
	devices, err := h.loadDeviceList(r, domain.DeviceFilter{UserID: &user.ID})
	if err != nil {
		return err
	}
	return r.renderPage(http.StatusOK, "user_detail", userDetailView{user, user.ID == r.actor.UserID, devices})
}

func (h *handler) newUserActivation() activation[domain.User] {
	return activation[domain.User]{
		messagePrefix: "users",
		getRecord:     h.getUser,
		getLink:       func(user domain.User) (string, string) { return user.DisplayName, buildPath("users", user.ID.String()) },
		setActive: func(r *request, user domain.User, isActive bool) error {
			if isActive {
				return h.service.ReactivateUser(r, r.actor, user.ID)
			}
			return h.service.DeactivateUser(r, r.actor, user.ID)
		},
	}
}
