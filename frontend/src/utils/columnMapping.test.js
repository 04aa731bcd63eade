import { proposeColumnMapping } from "./columnMapping";

/** Returns the mapping with the headers of each field, joined by "+", in place of its indexes. */
const proposeHeaders = (headerLine) => {
    const headers = headerLine.split(",");
    return Object.fromEntries(
        Object.entries(proposeColumnMapping(headers)).map(([field, indexes]) => [
            field,
            indexes.map((index) => headers[index]).join("+"),
        ]),
    );
};

test.each([
    ["county_id,voter_reg_num,ncid", "ncid"],
    ["COUNTY_ID,SOS_VOTERID", "SOS_VOTERID"],
    ["COUNTYVRNUMBER,IDREQUIRED,SBOEID", "SBOEID"],
    ["LALVOTERID,Voters_CountyVoterID,Voters_StateVoterID", "Voters_StateVoterID"],
    ["Voters_CountyVoterID,LALVOTERID", "LALVOTERID"],
    ["Precinct Split ID,ID Number", "ID Number"],
    ["ADDRESS_LIBRARY_ID,VOTER_ID", "VOTER_ID"],
    ["STREET_NUMBER,VOTER_IDENTIFICATION_NUMBER", "VOTER_IDENTIFICATION_NUMBER"],
    ["Registration Date,Voter Registration Number", "Voter Registration Number"],
    ["COUNTY_CODE,VUID", "VUID"],
    ["leg_id,displayId", "displayId"],
    ["vb.voterbase_household_id,vb.voterbase_id", "vb.voterbase_id"],
    ["PrecinctID,RegistrantID", "RegistrantID"],
    ["VANID,Voter ID #", "Voter ID #"],
    ["county_id,Precinct ID", undefined],
])("takes the voter ID of %s from %s", (headerLine, expected) => {
    expect(proposeHeaders(headerLine).externalId).toBe(expected);
});

test.each([
    ["PREVNAME,LASTVOTERDATE,LASTNAME,FIRSTNAME", "FIRSTNAME", "LASTNAME"],
    ["FORMER_LAST_NAME,LAST_NAME,FIRST_NAME,VOTER_NAME", "FIRST_NAME", "LAST_NAME"],
    ["szNameLast,szNameFirst", "szNameFirst", "szNameLast"],
    ["last,first,middle", "first", "last"],
    ["FNAME,LNAME", "FNAME", "LNAME"],
    ["V1_FIRSTNAME,V1_LASTNAME", "V1_FIRSTNAME", "V1_LASTNAME"],
    ["Elector Forename,Elector Surname", "Elector Forename", "Elector Surname"],
    ["Name,Surname (required)", "Name", "Surname (required)"],
    ["Nombre,Apellido", "Nombre", "Apellido"],
])("takes the names of %s", (headerLine, firstName, lastName) => {
    expect(proposeHeaders(headerLine)).toEqual({ firstName, lastName });
});

test.each([
    [
        "RADDNUMBER+RHALFCODE+RPREDIRECTION+RSTREETNAME+RPOSTDIRECTION+RAPARTMENTTYPE+RAPARTMENT",
        "RADDRNONSTD,MAILADD1,PREVADDRESS",
    ],
    [
        "House Number+House Number Suffix+Street Name+Apartment Number",
        "Suffix,Address Line 2,Mail Address 1",
    ],
    [
        "STREET_NUMBER_PREFIX+STREET_NUMBER+STREET_NUMBER_SUFFIX+DIRECTION_PREFIX+STREET_NAME+STREET_TYPE+DIRECTION_SUFFIX+EXTENSION",
        "NAME_SUFFIX,MAILING_ADDRESS_LINE_ONE,STATE_HOUSE_DISTRICT_CODE",
    ],
    [
        "Residence Street Number+Residence Pre Direction+Residence Street Name+Residence Street Type+Residence Post Direction+Residence Apt Unit Number",
        "Mailing Street Number,Mailing Street Name",
    ],
    [
        "PERM_HOUSE_NUMBER+PERM_DIRECTIONAL_PREFIX+PERM_STREET_NAME+PERM_STREET_TYPE+PERM_DIRECTIONAL_SUFFIX+PERM_UNIT_TYPE+PERM_UNIT_NUMBER",
        "PERM_DESIGNATOR,MAILING_ADDRESS_1",
    ],
    ["StreetNum+StreetDir+StreetName+StreetType+BldgNum", "MailStreet1,Muni"],
    ["street_num+street_name+apt_unit", "street_base,street_suff,city"],
    ["RESIDENTIAL_ADDRESS", "HOUSE_NUM,PRE_DIR,STREET_NAME,UNIT_TYPE,UNIT_NUM,ADDRESS_LIBRARY_ID"],
    [
        "Residence_Addresses_AddressLine+Residence_Addresses_ExtraAddressLine",
        "Residence_Addresses_HouseNumber,Residence_Addresses_StreetName,Residence_Addresses_ApartmentNum,Mailing_Addresses_AddressLine",
    ],
    ["vb.vf_reg_address_1+vb.vf_reg_address_2", "vb.tsmart_full_address"],
    ["Street Address+Apt #", "E-mail Address,Polling Place Address,State House Number"],
    ["Street", "City,ST"],
])("composes the address from %s", (expected, otherHeaders) => {
    const headerLine = [otherHeaders, ...expected.split("+").reverse()].join(",");

    expect(proposeHeaders(headerLine).addressLine).toBe(expected);
});

test.each([
    ["Home Phone,Phone Type,Cell", "Cell+Home Phone"],
    ["mobile_opt_in,is_mobile_bad,phone_number,mobile_number", "mobile_number+phone_number"],
    ["Phone 1 - Label,Phone 1 - Value", "Phone 1 - Value"],
    ["Daytime Area Code,Daytime Phone Number,Daytime Phone Extension", "Daytime Phone Number"],
    [
        "VoterTelephones_LandlineFormatted,VoterTelephones_CellConfidenceCode,VoterTelephones_CellPhoneFormatted",
        "VoterTelephones_CellPhoneFormatted+VoterTelephones_LandlineFormatted",
    ],
])("takes the phones of %s, mobile first", (headerLine, expected) => {
    expect(proposeHeaders(headerLine).phone).toBe(expected);
});

test.each([
    ["precinct", "WARD,VILLAGE_PRECINCT,PRECINCT", "PRECINCT"],
    ["precinct", "Municipal Precinct,County Precinct", "County Precinct"],
    ["precinct", "WARD,LD,ED", "ED"],
    ["precinct", "Congressional District,Ward", "Ward"],
    ["city", "Ethnicity,TOWNCITY,RCITY", "RCITY"],
    ["city", "mCity,CITY_SCHOOL_DISTRICT,City", "City"],
    ["postalCode", "RZIP4,RZIP5", "RZIP5"],
    ["postalCode", "mail_zipcode,Zip/Postal Code", "Zip/Postal Code"],
    ["postalCode", "Postcode", "Postcode"],
    ["fullName", "First and last name", "First and last name"],
    ["fullName", "Precinct Name,Voter Name", "Voter Name"],
    ["supportLevel", "inferred_support_level,support_probability_score", undefined],
    ["doNotContact", "do_not_call,DoNotContact", "do_not_call+DoNotContact"],
])("takes the %s of %s from %s", (field, headerLine, expected) => {
    expect(proposeHeaders(headerLine)[field]).toBe(expected);
});
