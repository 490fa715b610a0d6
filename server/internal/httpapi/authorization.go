package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"tallyroute/server/internal/domain"
)

type (
	actorKey struct{}
	tokenKey struct{}
)

// authorizeRequest enforces the operation's security in the contract,
// where the scheme "<role>Token" admits the users of that role.
func (h *handler) authorizeRequest(c *gin.Context) {
	requirements := h.contract.Document.Security
	if override := h.contract.getRoute(c).Operation.Security; override != nil {
		requirements = *override
	}
	if len(requirements) == 0 {
		return
	}

	token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	actor, err := h.service.Authenticate(c.Request.Context(), token)
	if err != nil {
		h.abortWithError(c, err)
		return
	}
	for _, requirement := range requirements {
		if _, allowed := requirement[string(actor.Role)+"Token"]; allowed {
			ctx := context.WithValue(c.Request.Context(), actorKey{}, actor)
			c.Request = c.Request.WithContext(context.WithValue(ctx, tokenKey{}, token))
			return
		}
	}
	h.abortWithError(c, domain.Errorf(domain.CodeForbidden,
		"role=%q cannot call %s %s", actor.Role, c.Request.Method, c.FullPath()))
}

// getActor panics on a route whose security is empty.
func getActor(ctx context.Context) domain.Actor {
	return ctx.Value(actorKey{}).(domain.Actor)
}

func getToken(ctx context.Context) string {
	return ctx.Value(tokenKey{}).(string)
}
