package database

import (
	"errors"
	"fmt"

	"gorm.io/gorm"
)

// TakeRow returns one row of query, or notFoundErr when it matches none.
func TakeRow[Row any](query *gorm.DB, notFoundErr error) (Row, error) {
	var row Row
	result := query.Take(&row)
	if errors.Is(result.Error, gorm.ErrRecordNotFound) {
		return row, notFoundErr
	}
	if result.Error != nil {
		return row, fmt.Errorf("select from %s: %w", result.Statement.Table, result.Error)
	}
	return row, nil
}
