package console

// activation is a pair of confirmed actions that deactivate and reactivate a record.
// Its messages are "<messagePrefix>.<action>.*": those of confirmationView, and the notice ".done".
type activation[Record any] struct {
	messagePrefix string
	getRecord     func(r *request) (Record, error)
	getLink       func(record Record) (name, path string)
	setActive     func(r *request, record Record, isActive bool) error
}

// addRoutes registers "<recordPath>/deactivate" and "<recordPath>/reactivate".
func (a activation[Record]) addRoutes(routes router, recordPath string) {
	a.addActionRoutes(routes, recordPath+"/deactivate", a.messagePrefix+".deactivate", false)
	a.addActionRoutes(routes, recordPath+"/reactivate", a.messagePrefix+".reactivate", true)
}

func (a activation[Record]) addActionRoutes(routes router, actionPath, messagePrefix string, isActive bool) {
	routes.get(actionPath, loadRecord(a.getRecord, func(r *request, record Record) error {
		name, path := a.getLink(record)
		return r.renderConfirmation(confirmationView{MessagePrefix: messagePrefix, Name: name, CancelPath: path, IsDestructive: !isActive})
	}))
	routes.post(actionPath, loadRecord(a.getRecord, func(r *request, record Record) error {
		if err := a.setActive(r, record, isActive); err != nil {
			return err
		}
		name, path := a.getLink(record)
		return r.redirectWithNotice(path, messagePrefix+".done", "Name", name)
	}))
}
