package importer

import (
	"errors"
	"fmt"

	"toran/server/api"
)

const maxProblemValueLength = 200

// valueError is the reason why a cell cannot be read.
type valueError struct {
	code   api.ImportProblemCode
	reason string
}

func (e *valueError) Error() string { return e.reason }

var errMissingValue = &valueError{code: api.ImportProblemCodeMissingValue, reason: "is required"}

func newInvalidValue(format string, args ...any) error {
	return &valueError{code: api.ImportProblemCodeInvalidValue, reason: fmt.Sprintf(format, args...)}
}

func newAmbiguousValue(reason string) error {
	return &valueError{code: api.ImportProblemCodeAmbiguousValue, reason: reason}
}

// newProblem describes a cell's error. ImportFieldIgnore stands for the whole row.
func newProblem(field api.ImportField, text string, err error) *api.ImportProblem {
	problem := &api.ImportProblem{Code: api.ImportProblemCodeInvalidValue}
	if cause, ok := errors.AsType[*valueError](err); ok {
		problem.Code = cause.code
	}
	subject := "row"
	if field != api.ImportFieldIgnore {
		problem.Field, subject = &field, string(field)
	}
	if text != "" {
		problem.Value = new(fmt.Sprintf("%.*s", maxProblemValueLength, text))
		subject = fmt.Sprintf("%s (%q)", subject, *problem.Value)
	}
	problem.Message = subject + " " + err.Error()
	return problem
}
