package capture

import "sunslate.app/server/internal/database"

func (s *Service) SetTransactor(transactor database.Transactor) {
	s.transactor = transactor
}
