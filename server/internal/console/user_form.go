package console

import (
	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

const (
	passwordField         = "password"
	repeatedPasswordField = "repeatedPassword"

	rulePasswordMismatch domain.Rule = "passwordMismatch"
)

type newUserFormView struct {
	Form  *form
	Roles []option
}

type userFormView struct {
	domain.User
	IsCurrentUser bool
	Form          *form
}

func showNewUserForm(r *request) error {
	return renderNewUserForm(r, r.newForm(textform.Values{"role": string(domain.RoleCollector)}))
}

func (h *handler) createUser(r *request) error {
	submitted := r.parseForm()
	names := readUserNames(textform.NewReader(submitted.Values))
	password, passwordErr := readNewPassword(submitted)
	input := domain.UserInput{
		Username: names.Username, DisplayName: names.DisplayName, Password: password, Role: domain.Role(submitted.Values["role"]),
	}
	if err := domain.JoinFieldErrors(passwordErr, input.Validate()); err != nil {
		return r.showRefusedForm(submitted, err, renderNewUserForm)
	}
	user, err := h.service.CreateUser(r, r.actor, input)
	if err != nil {
		return r.showRefusedForm(submitted, err, renderNewUserForm)
	}
	return r.redirectWithNotice(buildPath("users"), "users.created", "Name", user.DisplayName, "Username", user.Username)
}

func renderNewUserForm(r *request, f *form) error {
	return r.renderPage(f.getStatus(), "user_new", newUserFormView{f, buildHintedOptions(r.locale, "role", domain.Roles)})
}

func showRenameForm(r *request, user domain.User) error {
	return newUserFormRenderer("user_rename", user)(r, r.newForm(formatUserNames(user.GetNames())))
}

func (h *handler) renameUser(r *request, user domain.User) error {
	submitted := r.parseForm()
	err := h.service.RenameUser(r, r.actor, user.ID, func(stored domain.UserNames) (domain.UserNames, error) {
		return mergeInput(submitted, formatUserNames(stored), readUserNames)
	})
	if err != nil {
		return r.showRefusedForm(submitted, err, newUserFormRenderer("user_rename", user))
	}
	return r.redirectWithNotice(buildPath("users", user.ID.String()), "common.saved")
}

func showPasswordForm(r *request, user domain.User) error {
	return newUserFormRenderer("user_password", user)(r, r.newForm(nil))
}

func (h *handler) resetPassword(r *request, user domain.User) error {
	submitted := r.parseForm()
	password, err := readNewPassword(submitted)
	if err == nil {
		err = h.service.ResetPassword(r, r.actor, user.Username, password)
	}
	if err != nil {
		return r.showRefusedForm(submitted, err, newUserFormRenderer("user_password", user))
	}
	if user.ID == r.actor.UserID {
		return r.redirectWithNotice(loginPath, "users.password.doneForSelf")
	}
	return r.redirectWithNotice(buildPath("users", user.ID.String()), "users.password.done", "Name", user.DisplayName)
}

func newUserFormRenderer(pageName string, user domain.User) formRenderer {
	return func(r *request, f *form) error {
		return r.renderPage(f.getStatus(), pageName, userFormView{user, user.ID == r.actor.UserID, f})
	}
}

// readNewPassword requires the same valid password in both fields. White space is part of a password.
func readNewPassword(submitted *form) (string, error) {
	var validator domain.Validator
	password := submitted.Values[passwordField]
	validator.CheckPassword(passwordField, password)
	if password != submitted.Values[repeatedPasswordField] {
		validator.Addf(domain.FieldError{Field: repeatedPasswordField, Rule: rulePasswordMismatch}, " differs from password")
	}
	return password, validator.Err()
}

func readUserNames(reader *textform.Reader) domain.UserNames {
	return domain.UserNames{Username: reader.ReadText("username"), DisplayName: reader.ReadText("displayName")}
}

func formatUserNames(names domain.UserNames) textform.Values {
	return textform.Values{"username": names.Username, "displayName": names.DisplayName}
}
