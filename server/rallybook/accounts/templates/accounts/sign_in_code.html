{% extends "accounts/code_mail_base.html" %}
{% block heading %}Your sign-in code{% endblock %}
{% block instructions %}Type it into the app within {{ lifetime_minutes }} minutes. It works once.{% endblock %}
