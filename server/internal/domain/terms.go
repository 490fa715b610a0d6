package domain

// TaxBasis selects the amount that the tax rate applies to.
type TaxBasis string

// TaxRemitter selects who keeps the tax money in order to pay it.
type TaxRemitter string

// The tax bases and remitters.
const (
	TaxBasisNet         TaxBasis    = "net"
	TaxBasisGrossIn     TaxBasis    = "grossIn"
	TaxRemitterVenue    TaxRemitter = "venue"
	TaxRemitterOperator TaxRemitter = "operator"
)

// Every TaxBasis and TaxRemitter, the default first.
var (
	TaxBases     = []TaxBasis{TaxBasisNet, TaxBasisGrossIn}
	TaxRemitters = []TaxRemitter{TaxRemitterVenue, TaxRemitterOperator}
)

// Terms is a venue's contract. A float64 only carries a percentage: with at most 4 decimals it
// converts to the exact decimal, and all arithmetic is done on that.
type Terms struct {
	ManagerSharePct float64     `json:"managerSharePct"`
	TaxRatePct      float64     `json:"taxRatePct"`
	TaxBasis        TaxBasis    `json:"taxBasis,omitempty"`
	TaxRemitter     TaxRemitter `json:"taxRemitter,omitempty"`
}

// OwnTerms holds a machine's overrides of its venue's Terms. Nil means the venue's value.
type OwnTerms struct {
	TaxRatePct      *float64 `json:"taxRatePct"`
	ManagerSharePct *float64 `json:"managerSharePct"`
}

func (v *Validator) checkTerms(terms Terms) {
	v.CheckPercent("managerSharePct", terms.ManagerSharePct)
	v.CheckPercent("taxRatePct", terms.TaxRatePct)
	CheckChoice(v, "taxBasis", terms.TaxBasis, TaxBases)
	CheckChoice(v, "taxRemitter", terms.TaxRemitter, TaxRemitters)
}

func (v *Validator) checkOwnTerms(fieldPrefix string, terms OwnTerms) {
	if terms.TaxRatePct != nil {
		v.CheckPercent(fieldPrefix+"taxRatePct", *terms.TaxRatePct)
	}
	if terms.ManagerSharePct != nil {
		v.CheckPercent(fieldPrefix+"managerSharePct", *terms.ManagerSharePct)
	}
}
