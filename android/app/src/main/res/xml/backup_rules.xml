<!-- The rules of data_extraction_rules.xml, for API 30 and lower. -->
<full-backup-content>
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
</full-backup-content>
