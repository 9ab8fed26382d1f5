<?xml version="1.0" encoding="utf-8"?>
<!-- Release builds: https only, trusting also the authorities that the phone's owner installed. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="false">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
