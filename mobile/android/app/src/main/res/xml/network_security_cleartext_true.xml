<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds: as a release, but they may also use plain http, which Metro needs. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
