package console

import "net/http"

// confirmationView is a page that says what an action will do. Its form posts to the page's own URL.
// The texts are the messages "<MessagePrefix>.title", ".message" and ".confirm", with the argument Name.
type confirmationView struct {
	MessagePrefix string
	Name          string
	CancelPath    string
	IsDestructive bool
}

func (r *request) renderConfirmation(view confirmationView) error {
	return r.renderPage(http.StatusOK, "confirmation", view)
}
