package geo

// Place is a named position found by a geocoder. Region, Country and Timezone are empty when
// the geocoder does not return them.
type Place struct {
	Point
	Name     string
	Region   string
	Country  string
	Timezone string
}
