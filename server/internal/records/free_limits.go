package records

// CheckFreeLimit returns an error if an account without Pro may not create another record of entity. liveCount is the
// number of its live clients, or of the live sets of the new set's client.
func CheckFreeLimit(entity Entity, liveCount int) error {
	switch {
	case entity == EntityClient && liveCount >= MaxFreeClientCount:
		return Errorf(CodeFreeLimitExceeded, "the free plan allows %d clients", MaxFreeClientCount)
	case entity == EntityLashSet && liveCount >= MaxFreeSetCountPerClient:
		return Errorf(CodeFreeLimitExceeded, "the free plan allows %d sets per client", MaxFreeSetCountPerClient)
	default:
		return nil
	}
}
